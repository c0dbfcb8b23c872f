@font-face {
  font-family: SourceSans3-Regular;
  src: url('../../assets/fonts/SourceSans3-Regular.ttf');
}
@font-face {
  font-family: SourceSans3-Semibold;
  src: url('../../assets/fonts/SourceSans3-Semibold.ttf');
}
@font-face {
  font-family: SourceSerif4-Semibold;
  src: url('../../assets/fonts/SourceSerif4-Semibold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
}
html,
body {
  height: 100%;
  margin: 0;
}
body {
  background: light-dark(#ded6c5, #0c0e14);
  overflow: hidden;
}
#app {
  display: flex;
  position: relative;
  height: 100%;
  overflow: hidden;
}
/* Fields draw their own focus ring, as on a phone. */
#app :is(input, textarea) {
  outline: none;
}

/* Multiline fields grow with their text, as on a phone. */
#app textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout, as on a phone. With no size, a FlashList mounts every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

#dev-controls {
  position: fixed;
  z-index: 10;
  top: 0;
  left: 50%;
  translate: -50%;
  font: 15px SourceSans3-Regular;
}
#dev-controls details {
  background: #22293b;
  color: #fff;
  border-radius: 0 0 10px 10px;
}
#dev-controls details[open] {
  width: 250px;
  padding: 12px;
}
#dev-controls details:not([open]) summary {
  font-size: 10px;
  line-height: 12px;
  padding: 0 8px;
}
#dev-controls summary {
  cursor: pointer;
}
#dev-controls :is(label, button) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  box-sizing: border-box;
  width: 100%;
  min-height: 34px;
  margin-top: 8px;
  font: inherit;
}

@media (min-width: 1000px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
  }
  #app {
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 10px solid #22293b;
    border-radius: 40px;
  }
  #dev-controls {
    position: static;
    translate: none;
  }
  #dev-controls details {
    border-radius: 12px;
  }
}
