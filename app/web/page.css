@font-face {
  font-family: DMSans-Regular;
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-400-normal.woff2');
}
@font-face {
  font-family: DMSans-Regular;
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-ext-400-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
}
@font-face {
  font-family: DMSans-Medium;
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-500-normal.woff2');
}
@font-face {
  font-family: DMSans-Medium;
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-ext-500-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
}
@font-face {
  font-family: DMSans-Bold;
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-700-normal.woff2');
}
@font-face {
  font-family: DMSans-Bold;
  font-display: swap;
  src: url('@fontsource/dm-sans/files/dm-sans-latin-ext-700-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  background: #07060e;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  margin: 0 auto;
  overflow: clip;
}

/* A desktop window shows the phone layout. A touch tablet keeps its whole width. */
@media (pointer: fine) {
  #root {
    max-width: 430px;
    box-shadow: 0 0 0 1px #2a2c40;
  }
}

/* Shown in place of the app when it cannot start. */
.notice {
  margin: auto;
  padding: 32px;
  color: #f4f4fa;
  font:
    18px/1.4 DMSans-Regular,
    sans-serif;
  text-align: center;
}
