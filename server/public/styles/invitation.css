main {
  max-width: 28rem;
  margin: 0 auto;
  padding-bottom: 2.25rem;
}

header {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  padding: 1.25rem 1.25rem 4.5rem;
  border-radius: 0 0 2.5rem 2.5rem;
  text-align: center;
}

h1 {
  font-size: 1.875rem;
}

.brand {
  display: flex;
  align-items: center;
  justify-self: start;
  gap: 0.625rem;
  font-family: var(--font-display);
  font-weight: 600;
}

.brand img {
  width: 2.25rem;
  height: 2.25rem;
  border-radius: 0.625rem;
  box-shadow: 0 0 0 1px rgb(255 255 255 / 40%);
}

.illustration {
  width: 7.5rem;
  height: 7.5rem;
}

.panel {
  display: grid;
  gap: 0.75rem;
  margin: -2.75rem 1.25rem 0;
  padding: 1.5rem 1.25rem 1.25rem;
  border-radius: 2.5rem;
  background: var(--surface-inverse);
  color: var(--text-inverse-secondary);
  text-align: center;
}

.code {
  padding: 0.875rem 0;
  border-radius: 1.25rem;
  background: var(--surface-inverse-raised);
  color: var(--text-inverse);
  font-family: var(--font-display);
  font-size: min(2.25rem, 9vw);
  font-weight: 600;
  letter-spacing: 0.1em;
  -webkit-user-select: all;
  user-select: all;
}

.button {
  display: grid;
  place-items: center;
  min-height: 2.75rem;
  padding: 0.5rem 1rem;
  border-radius: 2rem;
  background: var(--surface-raised);
  color: var(--text);
  font-family: var(--font-display);
  font-size: 0.75rem;
  font-weight: 500;
  text-decoration: none;
}

.button:active {
  opacity: 0.7;
}

.button.primary {
  min-height: 3.5rem;
  margin-top: 0.25rem;
  background: var(--accent-fill);
  font-size: 0.875rem;
}

.help {
  margin: 0.75rem 1.25rem 0;
  padding: 1.25rem;
  border-radius: 1.875rem;
  background: var(--surface);
}

.help h2 {
  font-size: 1.125rem;
}

.help li {
  display: grid;
  grid-template-columns: 1.75rem 1fr;
  align-items: center;
  gap: 0.5rem 0.75rem;
  margin-top: 1rem;
  color: var(--text-secondary);
  counter-increment: step;
}

.help li::before {
  content: counter(step);
  border-radius: 50%;
  background: var(--surface-raised);
  color: var(--accent-text);
  font-family: var(--font-display);
  font-size: 0.75rem;
  line-height: 1.75rem;
  text-align: center;
}

.stores {
  display: flex;
  flex-wrap: wrap;
  grid-column: 2;
  gap: 0.5rem;
}

@media (min-width: 30rem) {
  header {
    margin-top: 2.25rem;
    border-radius: 2.5rem;
  }
}
