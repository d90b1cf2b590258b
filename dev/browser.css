html {
  background: #111111;
  color-scheme: dark;
}

/* A desktop browser has no safe area. These are an iPhone's insets, for the element that measures them. */
body > div[style*="safe-area-inset-top"] {
  padding: 47px 0 34px !important;
}

* {
  scrollbar-width: none;
}
