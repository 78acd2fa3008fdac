<div
  style="
    max-width: 420px;
    padding: 32px;
    border-radius: 16px;
    background: #12294a;
    color: #ffffff;
    font-family: sans-serif;
  "
>
  <h1 style="margin-top: 0">Room<span style="color: #ffa285">wren</span></h1>
  <p>Enter this code in the app to sign in.</p>
  <p style="font-size: 34px; font-weight: bold; letter-spacing: 6px">{{ .Token }}</p>
  <p style="color: #c5d1de">If you did not ask for it, ignore this e-mail.</p>
</div>
