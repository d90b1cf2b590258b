.slide,
.slide img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.slide {
  overflow: hidden;
  background: var(--background);
  animation: fade-in 600ms ease-out;
}
.backdrop {
  object-fit: cover;
  filter: blur(3rem) brightness(0.7);
  scale: 1.3;
}
.photo {
  object-fit: contain;
}
.photo.is-cropped {
  object-fit: cover;
}

figcaption {
  position: absolute;
  bottom: 1.5rem;
  left: 1.5rem;
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0.25rem 1rem;
  max-width: calc(100% - 3rem);
  padding: 1.125rem 1.75rem;
  border-radius: 2rem;
  background: #111111d9;
}
.author {
  font: 600 1.625rem var(--font-display);
}
.team {
  color: var(--accent-text);
  font-weight: 500;
}
.caption {
  display: -webkit-box;
  flex-basis: 100%;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
