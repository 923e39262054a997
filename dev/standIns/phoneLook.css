/* A phone draws no focus ring around a text field, and no scroll bars. */
input:focus {
  outline: none;
}
#root * {
  scrollbar-width: none;
}
/* A double tap selects no text on a phone's controls. */
button,
[tabindex] {
  user-select: none;
}
/* iOS's standard line breaking avoids a last line of one word. */
[dir='auto'] {
  text-wrap-style: pretty;
}
/* The iOS switch, in place of the Android-style one that react-native-web draws. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }
  > div:nth-child(2) {
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 2px 0 !important;
    background: #fff !important;
    box-shadow: 0 2px 4px rgb(0 0 0 / 20%) !important;
  }
  &:has(:checked) > div:nth-child(2) {
    left: 22px;
  }
}
/* A covered screen keeps its layout on the phone. Without one, FlashList measures no rows and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* The safe area of the phone that the frame draws. Each SafeAreaProvider reads it from the padding of such an element. */
.framed > [style*='safe-area-inset'] {
  padding: 59px 0 34px !important;
}
