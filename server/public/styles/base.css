/* The app's design tokens and the rules that all pages share. */

:root {
  --background: #111111;
  --surface: #222222;
  --surface-raised: #2c2c2c;
  --accent: #975dff;
  --accent-fill: #8a4bf5;
  --accent-text: #b18aff;
  --text: #ffffff;
  --text-secondary: #b6b6b6;
  --success: #5fdd9d;
  --warning: #ffc566;
  --surface-inverse: #ffffff;
  --surface-inverse-raised: #f2f2f2;
  --text-inverse: #111111;
  --text-inverse-secondary: #555555;
  --gold: #ffc566;
  --silver: #cdd3dc;
  --bronze: #e0925a;
  --font-display: "Unbounded Variable", system-ui, sans-serif;
  --font-body: "Onest Variable", system-ui, sans-serif;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: var(--font-body);
  line-height: 1.35;
  overflow-wrap: anywhere;
}

h1,
h2 {
  font-family: var(--font-display);
  font-weight: 600;
  line-height: 1.2;
}

[data-gradient="violet"] {
  --gradient: linear-gradient(135deg, #5b2bd1, #e5609b);
}

[data-gradient="teal"] {
  --gradient: linear-gradient(135deg, #11707c, #52c79a);
}

[data-gradient="amber"] {
  --gradient: linear-gradient(135deg, #b8441f, #f2b04a);
}

[data-gradient="blue"] {
  --gradient: linear-gradient(135deg, #1f3fa8, #6fa8ff);
}

[data-gradient="berry"] {
  --gradient: linear-gradient(135deg, #7d1a6e, #ff8a7a);
}

[data-gradient="indigo"] {
  --gradient: linear-gradient(135deg, #2f2a7a, #975dff);
}

/* The cover of a hunt without a background image. It needs a data-gradient attribute. */
.contours {
  background:
    url("../images/contours.svg") center / cover,
    var(--gradient);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
