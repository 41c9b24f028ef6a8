/*
 * On a phone, a screen keeps its size while another one covers it. In a browser the router sets display: none,
 * so FlashList would measure its rows as 0 pt high and render hundreds of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
