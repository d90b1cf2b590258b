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

/* View capture measures text baselines with this image, which Tailwind's reset makes a block. */
body > div > img[src^="data:image/gif"] {
  display: inline;
}

/* A field's box shows the focus. */
input,
textarea {
  outline: none;
}
