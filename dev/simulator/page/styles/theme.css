@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f5f6fa, #0d0f15);
  --surface: light-dark(#ffffff, #20242f);
  --surface-variant: light-dark(#e8eaf2, #303545);
  --on-surface: light-dark(#161a26, #f0f2f8);
  --on-surface-variant: light-dark(#535a6e, #b3b9cb);
  --outline: light-dark(#72798d, #868da2);
  --outline-variant: light-dark(#dadde8, #343949);
  --primary: light-dark(#3450d4, #aebcff);
  --on-primary: light-dark(#ffffff, #101d63);
  --primary-container: light-dark(#dfe4ff, #2a3778);
  --on-primary-container: light-dark(#1a2c85, #dfe4ff);
  --success: light-dark(#116b3e, #72dda4);
  --error: light-dark(#b42323, #ffa9a1);
  --device-fill: #94adff;
  --on-device-fill: #161a26;
  --device-container: light-dark(#cfdbff, #242f5a);
}

[data-model='light'] {
  --device-fill: #ffc53d;
  --device-container: light-dark(#ffedba, #48310f);
}

[data-model='fan'] {
  --device-fill: #62d9d0;
  --device-container: light-dark(#c8f1ec, #143b3b);
}

[data-model='sensor'] {
  --device-fill: #ffa587;
}

[data-model='multi-device'] {
  --device-fill: #c3a1ff;
  --device-container: light-dark(#e5d5ff, #362a54);
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--on-surface);
  font:
    14px/20px Inter,
    system-ui,
    sans-serif;
}

h1,
h2,
h3,
h4,
dd,
strong {
  font-weight: 600;
}

h1 {
  font-size: 28px;
  line-height: 34px;
}

h2,
h3 {
  font-size: 16px;
  line-height: 22px;
}

code {
  font:
    12px/16px ui-monospace,
    Menlo,
    Consolas,
    monospace;
  overflow-wrap: anywhere;
}

dt,
.caption {
  color: var(--on-surface-variant);
}

.selectable {
  user-select: all;
}

.visually-hidden {
  position: absolute;
  clip-path: inset(50%);
}

[role='alert'] {
  margin-block: 12px;
  color: var(--error);
  font-weight: 600;
}
