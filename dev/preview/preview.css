/* A phone-sized window shows the app alone. A wider one adds a frame and the controls. */
#controls {
  display: none;
}

@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #dbd9e4 !important;
  }

  body > div#root {
    flex: none;
    width: 393px;
    height: min(852px, 100vh - 24px);
    overflow: hidden;
    border-radius: 48px;
    box-shadow: 0 12px 40px #16132a40;
  }

  /* react-native-safe-area-context reads the insets from this element's padding. */
  div[style*='safe-area-inset-top'] {
    padding: 28px 0 24px !important;
  }

  #controls {
    display: grid;
    gap: 12px;
    width: 320px;
    max-height: calc(100vh - 24px);
    overflow-y: auto;
    color: #16132a;
    font:
      14px/20px Inter_400Regular,
      sans-serif;
  }
}

#controls section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 16px;
  border-radius: 24px;
  background: #fefeff;
}

#controls :is(h2, label, output) {
  display: flex;
  align-items: center;
  gap: 6px;
  width: 100%;
  margin: 0;
  font: inherit;
}

#controls h2 {
  font-family: Inter_600SemiBold, sans-serif;
}

#controls input {
  accent-color: #4b2fc9;
}

#controls input:is([type='range'], [type='file']) {
  flex: 1;
  width: 0;
}

#controls :is(button, a) {
  padding: 4px 10px;
  border: 0;
  border-radius: 999px;
  background: #e5e0f9;
  color: #4b2fc9;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}

/* On the phone, sliders and switches are native. These rules give the web ones the same thumb. */
[role='slider'] [role='slider'] > div:nth-child(2) {
  width: 28px !important;
  height: 28px !important;
  border-radius: 50% !important;
  box-shadow:
    0 0 0 0.5px #0002,
    0 2px 6px #0003;
}

div:has(> input[role='switch']) {
  scale: 1.3;
  margin-inline: 6px;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 24px !important;
  border-radius: 12px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  translate: 2px;
  background: #fff !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  translate: -2px;
}
