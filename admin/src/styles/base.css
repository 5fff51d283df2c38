/* applyTheme sets the --color-* variables from the shared palettes. */
:root {
  --font-text: 'Inter', sans-serif;
  --font-monospace: 'IBM Plex Mono', monospace;
  --size-title: 1.75rem;
  --size-heading: 1.25rem;
  --size-large: 1.0625rem;
  --size-body: 0.9375rem;
  --size-caption: 0.8125rem;
  --size-overline: 0.75rem;
  --radius-small: 6px;
  --radius-medium: 10px;
  --radius-large: 14px;
  --target-size: 48px;
  --shadow-raised: 0 4px 24px rgb(0 0 0 / 16%);
  --fade-duration: 140ms;

  scroll-padding-block: 48px 200px;
}

* {
  box-sizing: border-box;
  min-width: 0;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: var(--size-body) / 1.45 var(--font-text);
  overflow-wrap: anywhere;
}

h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: var(--size-title);
  line-height: 1.25;
  letter-spacing: -0.02em;
}
h2 {
  font-size: var(--size-heading);
  line-height: 1.3;
  letter-spacing: -0.01em;
}
strong {
  font-weight: 600;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
svg {
  flex: none;
}
.lucide {
  width: 1.25rem;
  height: 1.25rem;
}

:focus-visible {
  outline: 2px solid var(--color-info);
  outline-offset: 2px;
}

.muted,
.caption,
.overline {
  color: var(--color-text-muted);
}
.caption {
  font-size: var(--size-caption);
}
.monospace {
  font: 500 var(--size-caption) / 1.6 var(--font-monospace);
}
.overline {
  font: 500 var(--size-overline) / 1.4 var(--font-monospace);
  letter-spacing: 0.07em;
  text-transform: uppercase;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.split-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.card {
  padding: clamp(16px, 3vw, 20px);
  border-radius: var(--radius-large);
  background: var(--color-surface);
}
.section {
  display: grid;
  gap: 8px;
  padding-top: 4px;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  :root {
    --fade-duration: 0s;
  }
}
