/* Makes react-native-web's controls behave like a phone's. */

/* A multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* An icon keeps its size beside a long text. */
svg {
  flex-shrink: 0;
}

/* A Switch's thumb stays white when it is on. */
div:has(> input[role="switch"]) > div:nth-child(2) {
  background-color: #fff !important;
}

/* A focused TextInput has no browser outline. */
input:focus,
textarea:focus {
  outline: none;
}

/* The calendar scrolls vertically by touch. Gesture Handler sets `touch-action: none` inline. */
[data-testid="period-swipe"] {
  touch-action: pan-y !important;
}

/* A hidden page or screen keeps its layout, as on a phone. Under `display: none` every row
   measures 0 px, and FlashList renders all of them. */
[data-testid="inactive-page"],
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  position: absolute;
  inset: 0;
  visibility: hidden;
}
