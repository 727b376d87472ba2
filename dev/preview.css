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

/*
 * A phone keeps the layout of a screen beneath another. The browser's stack collapses it, and its FlashList then
 * measures rows of height 0 and mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
