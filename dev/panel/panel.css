* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #dde0e6;
  color: #1e2329;
  font:
    14px/20px Pretendard-Regular,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}
h1,
h2,
strong,
button,
a {
  font-family: Pretendard-SemiBold, sans-serif;
  font-weight: normal;
  color: inherit;
}
h1 {
  margin: 0;
  font-size: 24px;
  line-height: 32px;
}
h2 {
  margin: 0;
  font-size: 16px;
}
p {
  margin: 0;
}
button,
input,
select {
  min-height: 36px;
  padding: 0 12px;
  border: 1px solid #e6e8ea;
  border-radius: 10px;
  background: #fff;
  font-size: 14px;
}
input,
select {
  min-width: 0;
  font-family: inherit;
}
button {
  border-color: transparent;
  background: #f2f2f7;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
button.copy {
  max-width: 180px;
  overflow: hidden;
  text-overflow: ellipsis;
  cursor: copy;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
button.primary {
  background: #000;
  color: #fff;
}
.phone {
  box-sizing: content-box;
  width: min(390px, 100vw - 48px);
  height: clamp(568px, 100vh - 48px, 780px);
  border: 8px solid #0b0e11;
  border-radius: 32px;
  background: #0b0e11;
}
/* In a narrower window the panel wraps below the phone, which would cover it. */
@media (min-width: 970px) {
  .phone {
    position: sticky;
    top: 16px;
  }
}
.panel {
  display: grid;
  flex: 0 1 480px;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.muted {
  color: #646d7c;
  font-size: 13px;
}
.error {
  color: #c92a45;
}
