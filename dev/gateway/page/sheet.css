* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #fff;
  color: #1b1d2e;
  font:
    16px/1.35 -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
}
main,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
}
main {
  max-width: 440px;
  margin: auto;
  padding: 16px;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
button,
input {
  font: inherit;
}
button {
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid #4f3fd9;
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 700;
  letter-spacing: -0.2px;
}
.brand::before {
  content: '';
  width: 22px;
  height: 22px;
  border-radius: 7px;
  background:
    radial-gradient(circle at 68% 32%, #fff 3px, transparent 3.5px),
    linear-gradient(135deg, #4f3fd9, #1fb5a8);
}
.mode {
  padding: 3px 8px;
  border-radius: 6px;
  background: #ffefc2;
  color: #6d4700;
  font-size: 12px;
  font-weight: 600;
}

.card {
  padding: 18px;
  border-radius: 16px;
  color: #fff;
  background:
    radial-gradient(circle at 100% 0, #ffffff1f 90px, transparent 91px),
    radial-gradient(circle at 82% 115%, #ffffff14 80px, transparent 81px),
    linear-gradient(130deg, #2c2287, #4f3fd9 65%, #2b6fc0) #3a2eae;
  box-shadow: 0 10px 22px -10px #2c2287;
}
.card p {
  overflow: hidden;
  font-size: 14px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.card h1 {
  font-size: clamp(22px, 8.5vw, 32px);
  letter-spacing: -0.5px;
}
.card .digits {
  margin-top: 16px;
  font-size: 16px;
  letter-spacing: 2px;
}

.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
label {
  display: block;
  margin-bottom: 4px;
  color: #454a63;
  font-size: 14px;
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #8b90a7;
  border-radius: 10px;
  color: inherit;
  font-variant-numeric: tabular-nums;
}
input:focus-visible {
  outline-offset: -1px;
}
input[aria-invalid='true'] {
  border-color: #c22a3a;
}
.error {
  color: #c22a3a;
  font-size: 13px;
}

.pay {
  min-height: 52px;
  border: 0;
  border-radius: 12px;
  background: #4f3fd9;
  color: #fff;
  font-weight: 600;
}
.pay:active {
  background: #3a2eae;
}
.note,
legend,
a {
  color: #5c617a;
  font-size: 13px;
  text-align: center;
}
.note {
  margin-top: -4px;
}

fieldset {
  display: flex;
  gap: 8px;
  min-width: 0;
  padding: 8px 0 0;
  border: 0;
  border-top: 1px solid #e1e3ee;
}
legend {
  padding: 0 10px;
}
fieldset button {
  flex: 1;
  min-height: 44px;
  border: 0;
  border-radius: 10px;
  background: #f0effc;
  color: #3a2eae;
  font-size: 14px;
  font-weight: 600;
}
a {
  margin-top: -8px;
  padding: 13px;
}
