.workbench {
  color-scheme: light dark;
  box-sizing: border-box;
  height: 100vh;
  overflow: auto;
  display: flex;
  align-items: safe center;
  justify-content: center;
  gap: 48px;
  padding: 12px 24px;
  background: light-dark(#e9e9e2, #0a0b0a);
  color: light-dark(#1a1d1a, #f2f3ef);
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  width: 393px;
  height: clamp(667px, 100vh - 48px, 852px);
  overflow: hidden;
  border: 11px solid #121212;
  border-radius: 62px;
  box-shadow:
    0 0 0 2px #4b4b4b,
    0 24px 60px rgb(0 0 0 / 30%);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.phone::before {
  top: 11px;
  width: 124px;
  height: 36px;
  background: #000;
}
.phone::after {
  bottom: 8px;
  width: 138px;
  height: 5px;
  background: currentColor;
}

#control-panel {
  flex: 0 1 860px;
  max-height: 100%;
  overflow: auto;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  gap: 10px;
}
#control-panel header {
  grid-column: 1 / -1;
}
#control-panel h1 {
  margin: 0;
  font-size: 22px;
}
#control-panel h2 {
  margin: 0;
  font-size: 14px;
}
#control-panel p {
  margin: 0;
  color: light-dark(#565c54, #a6aca3);
  overflow-wrap: anywhere;
}
#control-panel section {
  display: grid;
  align-content: start;
  gap: 7px;
  padding: 12px 14px;
  border-radius: 16px;
  background: light-dark(#fff, #1c1f1c);
}
#control-panel button,
#control-panel input {
  padding: 5px 11px;
  border: 0;
  border-radius: 999px;
  background: light-dark(#f0f0eb, #2a2e2a);
  color: inherit;
  font: inherit;
}
#control-panel button {
  cursor: pointer;
}
#control-panel button:active,
#control-panel button[aria-pressed='true'] {
  background: light-dark(#6a2c91, #c9a0e8);
  color: light-dark(#fff, #22102f);
}
.control-row {
  display: grid;
  grid-template-columns: 88px 1fr;
  align-items: baseline;
}
.control-row > div {
  display: flex;
  flex-wrap: wrap;
  gap: 5px;
}

#control-panel section:has(.outputs) {
  grid-template-rows: auto 1fr;
}
.outputs {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 16px;
}
.watch {
  box-sizing: border-box;
  width: 136px;
  height: 162px;
  display: grid;
  place-content: center;
  gap: 2px;
  padding: 8px;
  border: 5px solid #3a3a3c;
  border-radius: 36px;
  background: #000;
  color: #fff;
  font-size: 11px;
  text-align: center;
}
.watch.off-route {
  background: #c62828;
}
.watch strong {
  font-size: 20px;
  line-height: 1.1;
}
.watch .symbol {
  color: #c9a0e8;
  font-size: 38px;
  line-height: 1;
}
.watch.off-route .symbol {
  color: inherit;
}
