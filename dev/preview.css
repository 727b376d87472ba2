/* A phone draws no focus ring around a text field or a sheet. */
input,
textarea,
[role='dialog'] {
  outline: none;
}

/* Chromium starts to scroll before a drag without an activation delay can lock it. */
[data-testid='drag-handle'] {
  touch-action: none;
}
