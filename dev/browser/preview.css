/* Limits the preview to a phone's width. The transform makes the body contain fixed-position sheets. */
html {
  background: #8e8b99;
}

html body {
  max-width: 430px;
  margin: 0 auto;
  transform: translateZ(0);
}

/* A phone draws no focus ring inside a text field. */
input,
textarea {
  outline: none;
}
