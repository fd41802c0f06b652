* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #f8fafc;
  color: #0f172a;
  font:
    16px/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  background: #1e293b;
  color: #2dd4bf;
  font-size: 24px;
  font-weight: 700;
}
header span,
main,
footer {
  display: block;
  max-width: 640px;
  margin: 0 auto;
  padding: 16px;
}
footer {
  color: #475569;
  font-size: 14px;
  text-align: center;
}
h1 {
  margin: 12px 0 8px;
  font-size: 24px;
  line-height: 1.25;
}
h2 {
  margin: 28px 0 4px;
  font-size: 18px;
}
a {
  color: #0f766e;
}
label {
  display: block;
  margin: 16px 0 6px;
  font-size: 14px;
  font-weight: 600;
}
input {
  width: 100%;
  height: 48px;
  padding: 0 14px;
  border: 1px solid #64748b;
  border-radius: 12px;
  font: inherit;
}
.card {
  margin: 16px 0;
  padding: 16px 20px;
  border: 1px solid #e2e8f0;
  border-radius: 16px;
  background: #ffffff;
}
.photo {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  border-radius: 16px;
  object-fit: cover;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 8px 0;
  padding: 0;
  list-style: none;
}
.chips li {
  padding: 6px 12px;
  border: 1px solid #e2e8f0;
  border-radius: 12px;
  background: #ffffff;
  font-size: 14px;
}
.nowrap {
  white-space: nowrap;
}
.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(110px, 30%), 1fr));
  gap: 12px 16px;
}
.facts dt {
  color: #475569;
  font-size: 12px;
}
.facts dd {
  margin: 0;
  font-weight: 600;
}
.price {
  font-size: 24px;
  font-weight: 700;
}
.secondary {
  color: #475569;
}
.multiline {
  white-space: pre-line;
}
.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  background: #d1fae5;
  color: #047857;
  font-size: 12px;
  font-weight: 600;
}
.error {
  padding: 12px 16px;
  border-radius: 12px;
  background: #ffe4e6;
  color: #be123c;
}
.button {
  display: block;
  width: 100%;
  margin: 16px 0 8px;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: #0f766e;
  color: #ffffff;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.destructive {
  background: #be123c;
}
