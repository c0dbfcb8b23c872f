dialog.system {
  box-sizing: border-box;
  width: 380px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: #15171c;
  color: #fff;
  color-scheme: dark;
  accent-color: #e0a63a;
  font: 17px SourceSans3-Regular;
}
dialog.system::backdrop {
  background: rgb(0 0 0 / 70%);
}
dialog.system h2 {
  margin: 0 0 8px;
  font: 20px SourceSans3-Semibold;
}
dialog.system :is(label, footer) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 40px;
}
dialog.system input[type='range'] {
  width: 65%;
}
dialog.system button {
  flex: 1;
  min-height: 48px;
  margin-top: 12px;
  border: 1px solid #8590a8;
  border-radius: 24px;
  background: none;
  font: inherit;
}
dialog.system .crop-area {
  position: relative;
  width: fit-content;
  margin: 0 auto 12px;
  overflow: hidden;
  cursor: crosshair;
  touch-action: none;
  user-select: none;
}
dialog.system .crop-area img {
  display: block;
  max-width: 100%;
  max-height: 40vh;
}
dialog.system .crop-frame {
  position: absolute;
  border: 2px solid #fff;
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 60%);
}
