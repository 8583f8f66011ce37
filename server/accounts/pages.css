* {
  box-sizing: border-box;
}
body {
  margin: 0;
  min-height: 100vh;
  background: radial-gradient(circle at 92% 0, #efdcfd 140px, #faf7ff 141px);
  color: #1c1526;
  font:
    16px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  max-width: 440px;
  margin: auto;
  padding: 56px 18px 32px;
}
h1 {
  margin: 4px 0 8px;
  font-size: 30px;
  line-height: 1.15;
}
h2 {
  margin: 0 0 4px;
  font-size: 18px;
}
p {
  margin: 0 0 16px;
  color: #5f5970;
}
a {
  color: #7a1fe0;
  font-weight: 600;
}
code {
  color: #1c1526;
  font-size: 15px;
}
img {
  display: block;
  width: 200px;
  height: 200px;
  margin: 0 auto 12px;
}
label {
  display: block;
  margin-bottom: 6px;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 56px;
  font: inherit;
}
input {
  padding: 0 16px;
  border: 1px solid #8f86a3;
  border-radius: 18px;
}
input[aria-invalid="true"] {
  border-color: #c21b34;
}
button {
  border: 0;
  border-radius: 28px;
  background: #7a1fe0;
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid #7a1fe0;
  outline-offset: 2px;
}
.eyebrow {
  margin: 0;
  color: #7a1fe0;
  font-size: 13px;
  font-weight: 700;
  letter-spacing: 2px;
}
.card {
  margin-bottom: 18px;
  padding: 18px;
  border: 1px solid #ebe1f8;
  border-radius: 24px;
  background: #ffffff;
}
.hint,
.error {
  margin: 8px 0 0;
  font-size: 14px;
}
.error {
  color: #c21b34;
  font-weight: 600;
}
