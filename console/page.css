html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
}

#root {
  display: flex;
}

.missing-settings {
  margin: auto;
  font:
    16px/1.5 system-ui,
    sans-serif;
}
