html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* As on a phone: no scroll bars, and Korean breaks between words. */
* {
  scrollbar-width: none;
  word-break: keep-all;
}

/* react-native-web ignores `thumbColor` on a switch that is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
