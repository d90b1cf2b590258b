@import "display-leaderboard.css";
@import "display-slideshow.css";

/* One rem is 16 px at 1920 x 1080, and the page scales to fit any other screen. */
html {
  font-size: min(100vw / 120, 100vh / 67.5);
}
body {
  height: 100vh;
  overflow: hidden;
  font-size: 1.625rem;
}
h2 {
  font-size: 2.5rem;
}

#display {
  display: flex;
  flex-direction: column;
  gap: 2.5rem;
  height: 100%;
  padding: 3rem 3.5rem 3.5rem;
}
#cover {
  position: fixed;
  inset: 0 0 30%;
  z-index: -1;
}
#cover img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
#cover::after {
  content: "";
  position: absolute;
  inset: 0 0 -1px;
  background: linear-gradient(#11111159, #111111b3 45%, var(--background));
}

header {
  display: flex;
  align-items: center;
  gap: 2rem;
  min-height: 8.5rem;
}
#logo {
  width: 8.5rem;
  height: 8.5rem;
  padding: 0.75rem;
  border-radius: 2.25rem;
  background: var(--surface-inverse);
  object-fit: contain;
}
.heading {
  flex: 1;
  min-width: 0;
}
h1 {
  font-size: 4rem;
}
h1.is-long {
  font-size: 2.25rem;
}
#status {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin-top: 0.5rem;
  font-weight: 500;
}
#status::before {
  content: "";
  width: 1rem;
  height: 1rem;
  border-radius: 50%;
  background: var(--text-secondary);
}
#status[data-state="live"]::before {
  background: var(--success);
}
#status[data-state="upcoming"]::before {
  background: var(--accent-text);
}
#status[data-state="reconnecting"] {
  width: fit-content;
  padding: 0.25rem 1.25rem;
  border-radius: 2rem;
  background: var(--background);
  color: var(--warning);
}
#status[data-state="reconnecting"]::before {
  background: var(--warning);
}
#clock {
  display: flex;
  align-items: center;
  gap: 1.75rem;
  padding: 1.25rem 3rem;
  border-radius: 5rem;
  background: #11111199;
  white-space: nowrap;
}
#clock strong {
  font: 600 3.75rem var(--font-display);
  font-variant-numeric: tabular-nums;
}

main {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 1.5rem;
  min-height: 0;
}
section {
  position: relative;
  flex: 1;
  min-width: 0;
  overflow: hidden;
  border-radius: 3rem;
  background-color: #1b1b1b;
}

#join,
#summary {
  display: flex;
  flex: 0 0 28rem;
  flex-direction: column;
  align-items: center;
  gap: 0.75rem;
  padding: 3rem 2rem 2.25rem;
  text-align: center;
}
#join {
  background: var(--surface-inverse);
  color: var(--text-inverse);
}
#join h2 + p {
  color: var(--text-inverse-secondary);
}
.qr-frame,
#qr-code {
  width: 24rem;
  height: 24rem;
}
#join-code {
  align-self: stretch;
  padding: 1.5rem 0;
  border-radius: 1.75rem;
  background: var(--surface-inverse-raised);
  font: 600 3rem var(--font-display);
  letter-spacing: 0.06em;
  white-space: nowrap;
}
#summary > img {
  width: 14rem;
  margin: auto 0 1.5rem;
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin-top: auto;
  font: 600 1.375rem var(--font-display);
}
.wordmark img {
  width: 2.5rem;
  border-radius: 0.75rem;
}

/* With neither a leaderboard nor photos, the remaining card takes the stage. */
main:has(#leaderboard[hidden]):has(#slideshow[hidden]) :is(#join, #summary) {
  flex-basis: 48rem;
}

.message {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.75rem;
  padding: 3rem;
  text-align: center;
}
.message img {
  width: 12rem;
  margin-bottom: 1.5rem;
}
.message p {
  color: var(--text-secondary);
}
body > .message {
  background: radial-gradient(closest-side, #8a4bf547, transparent);
}
body > .message h2 {
  font-size: 3.5rem;
}
