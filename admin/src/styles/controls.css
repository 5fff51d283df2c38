.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
  min-height: var(--target-size);
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: var(--radius-medium);
  font-weight: 600;
  cursor: pointer;
  transition: opacity var(--fade-duration);

  &:hover {
    background-image: linear-gradient(color-mix(in srgb, currentColor 7%, transparent) 0 0);
  }
  &:active {
    opacity: 0.75;
  }
  &:disabled {
    opacity: 0.45;
    cursor: not-allowed;
  }
  &[aria-disabled] {
    cursor: progress;
  }
}

.button-primary {
  background-color: var(--color-primary);
  color: var(--color-on-primary);
}
.button-secondary {
  background-color: var(--color-surface-inset);
}
.button-danger {
  background-color: var(--color-danger-container);
  color: var(--color-danger);
}
.button-text {
  padding-inline: 13px;
  background-color: transparent;
  color: var(--color-text-muted);
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;

  @media (width < 30rem) {
    > .button {
      flex-grow: 1;
    }
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr));
  gap: 16px;
}
.field-heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 8px;

  label {
    font-weight: 600;
  }
  span {
    flex: none;
  }
}
.field-description:empty {
  display: none;
}
.field-error {
  color: var(--color-danger);
  font-weight: 600;
}

/* The transparent border becomes visible in forced-colors mode. */
.control {
  width: 100%;
  min-height: var(--target-size);
  padding: 10px 12px;
  border: 1px solid transparent;
  border-radius: var(--radius-medium);
  background: var(--color-surface-inset);
  outline-offset: -1px;
  text-overflow: ellipsis;
  appearance: none;

  &::placeholder {
    color: var(--color-text-muted);
  }
  &[aria-invalid='true'] {
    background: var(--color-danger-container);
    outline-color: var(--color-danger);
  }

  /* iOS zooms in on a field whose text is smaller than 16px. */
  @media (pointer: coarse) {
    font-size: var(--size-large);
  }
}

textarea.control {
  resize: vertical;
}

.control-group,
.search-box {
  position: relative;
  display: flex;
  align-items: center;

  > .lucide {
    position: absolute;
    color: var(--color-text-muted);
    pointer-events: none;
  }
}

.control-group {
  > .control {
    padding-right: calc(1.25rem + 24px);
  }
  > .lucide {
    right: 14px;
  }
  > .button {
    position: absolute;
    right: 0;
  }
}

.search-box {
  > .control {
    padding-left: calc(1.25rem + 20px);
    background: var(--color-surface);
  }
  > .lucide {
    left: 14px;
  }
}

.segmented-control {
  display: flex;
  flex-wrap: wrap;
  border-radius: var(--radius-medium);
  background: var(--color-surface-inset);

  label {
    position: relative;
    display: grid;
    flex: auto;
    place-items: center;
    min-height: var(--target-size);
    padding-inline: 12px;
    border: 4px solid transparent;
    border-radius: var(--radius-medium);
    color: var(--color-text-muted);
    font-weight: 600;

    &:has(:checked) {
      background: var(--color-surface) padding-box;
      color: var(--color-text);
    }
  }

  input {
    position: absolute;
    inset: -4px;
    width: auto;
    margin: 0;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}
