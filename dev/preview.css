/* A phone draws no focus ring around a text field or a sheet. */
input,
textarea,
[role='dialog'] {
  outline: none;
}
