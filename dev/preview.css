@font-face {
  font-family: IBMPlexSans-Regular;
  src: url('../assets/fonts/IBMPlexSans-Regular.ttf');
}

@font-face {
  font-family: IBMPlexSans-Medium;
  src: url('../assets/fonts/IBMPlexSans-Medium.ttf');
}

@font-face {
  font-family: IBMPlexSans-SemiBold;
  src: url('../assets/fonts/IBMPlexSans-SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #f6f3ee;
}

#root {
  display: flex;
}

/* A phone tints selected text and keeps its colour. */
::selection {
  background: rgb(194 65 12 / 30%);
}

/* A phone draws no focus ring around a text field, no scroll bar track and no synthetic bold. */
input,
textarea {
  outline: none;
}

* {
  font-synthesis: none;
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/*
 * On a phone a covered screen keeps its layout. The navigator's web version collapses it instead,
 * and a virtualized list whose rows all measure zero then mounts every one of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100% - 48px);
  margin: auto;
  border: 10px solid #0c0a09;
  border-radius: 28px;
  box-shadow: 0 0 0 1px #48423b;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #161412;
  }
}
