html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  display: flex;
  justify-content: center;
  gap: 32px;
  color-scheme: light dark;
  color: light-dark(#0f172a, #f1f5f9);
  background: light-dark(#e2e8f0, #020617);
  font:
    14px/20px Roboto,
    system-ui,
    sans-serif;
}

#root {
  display: flex;
  flex: 0 1 412px;
  min-width: 0;
  overflow: hidden;
}

/* A phone draws no focus ring inside a text field. */
#root :is(input, textarea) {
  outline: none;
}

#device-panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 280px;
  padding: 20px 0;
  overflow-y: auto;
}
#device-panel h2 {
  margin: 8px 0 0;
  font-size: 16px;
}
#device-panel p {
  margin: 0;
  overflow-wrap: anywhere;
}
#device-panel :is(button, select) {
  padding: 8px;
  font: inherit;
  text-align: left;
}

@media (width < 760px) {
  #device-panel {
    display: none;
  }
}

dialog {
  width: 260px;
  padding: 20px 24px 12px;
  border: 0;
  border-radius: 24px;
}
dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
dialog h2 {
  margin: 0;
  font-size: 18px;
  line-height: 24px;
}
dialog footer {
  text-align: right;
}
dialog button {
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  color: light-dark(#15803d, #4ade80);
  background: none;
  font: inherit;
  font-weight: 700;
}

/* On the web, React Navigation names a different system font from the one that the screens use. */
#root [role='tab'] [dir='auto']:not([aria-hidden]) {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif !important;
}

/* react-native-web ignores thumbColor while a switch is on. */
#root div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
