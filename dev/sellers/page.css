* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #f4f5f7;
  color: #1b2029;
  font:
    16px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main {
  padding: 16px max(16px, 50vw - 490px);
}
header,
.row,
dl div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
header,
button,
.score {
  background: var(--brand);
  color: #fff;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  align-items: start;
  gap: 16px;
}
h1 {
  font-size: 1.4rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.1rem;
}
small,
dt,
label {
  color: #565f6e;
}
dl,
label,
.padded {
  display: grid;
  gap: 6px;
}
dd {
  flex: none;
  font-weight: 600;
}
label {
  flex: 1;
  font-size: 0.85rem;
}
button,
input,
select {
  width: 100%;
  min-height: 46px;
  padding: 0 12px;
  border: 1px solid #c4cad4;
  border-radius: 8px;
  font: inherit;
}
button {
  border-color: #fff8;
  font-weight: 700;
  cursor: pointer;
}
img {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  object-fit: cover;
}
[popover] {
  max-width: min(90vw, 360px);
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 12px;
  box-shadow: 0 0 0 100vmax #0007;
}
.brand {
  font-size: 1.25rem;
  font-weight: 800;
}
.brand span {
  display: inline-block;
  width: 30px;
  margin-right: 8px;
  border-radius: 15px 15px 15px 4px;
  background: #fff;
  color: var(--brand);
  text-align: center;
}
.card {
  overflow: hidden;
  border-radius: 12px;
  background: #fff;
  box-shadow: 0 1px 3px #0002;
}
.padded {
  gap: 12px;
  padding: 16px;
}
.wide {
  grid-column: 1 / -1;
}
.score {
  flex: none;
  padding: 6px 9px;
  border-radius: 8px 8px 8px 0;
  font-weight: 700;
}
.stars {
  color: #9a6700;
}
.perk {
  color: #12703a;
  font-weight: 600;
}
.total {
  padding-top: 10px;
  border-top: 1px solid #dde1e7;
  font-size: 1.2rem;
}
.steered {
  outline: 2px solid #b3401a;
}
