/* A phone draws no focus ring around a text field or a sheet. */
input,
textarea,
[role='dialog'] {
  outline: none;
}

/* A phone selects text only in a field. Chromium would keep a caret at each tap, and search the page for it. */
body {
  user-select: none;
}

/* Chromium starts to scroll before a drag without an activation delay can lock it. */
[data-testid='drag-handle'] {
  touch-action: none;
}

/*
 * A phone keeps the layout of a covered screen and of a hidden tab, and draws neither. The browser's stack collapses a
 * covered screen, whose FlashList then mounts all its rows of height 0, and hidden tabs are drawn behind the open one.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}
