@font-face {
  font-family: Geist-Regular;
  src: url('../../mobile/assets/fonts/Geist-Regular.ttf');
}

@font-face {
  font-family: Geist-Medium;
  src: url('../../mobile/assets/fonts/Geist-Medium.ttf');
}

@font-face {
  font-family: Geist-Bold;
  src: url('../../mobile/assets/fonts/Geist-Bold.ttf');
}

@font-face {
  font-family: Geist-Black;
  src: url('../../mobile/assets/fonts/Geist-Black.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

html {
  background: #71717a;
}

/* A phone's width. Containment keeps sheets, which are fixed, inside it too. */
body {
  max-width: 430px;
  margin: 0 auto;
  contain: strict;
}

#root {
  display: flex;
}

/* Or the browser would scroll after a focused field while its sheet is still sliding in. */
[aria-modal] {
  overflow: clip;
}
