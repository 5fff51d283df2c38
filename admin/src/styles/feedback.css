.tone-neutral {
  background: var(--color-surface-inset);
  color: var(--color-text-muted);
}
.tone-info {
  background: var(--color-info-container);
  color: var(--color-info);
}
.tone-warning {
  background: var(--color-warning-container);
  color: var(--color-warning);
}
.tone-danger {
  background: var(--color-danger-container);
  color: var(--color-danger);
}
.tone-success {
  background: var(--color-success-container);
  color: var(--color-success);
}

.chip {
  display: inline-block;
  padding: 4px 8px;
  border-radius: var(--radius-small);
  white-space: nowrap;
}
.notice {
  display: flex;
  gap: 8px;
  padding: 13px 16px;
  border-radius: var(--radius-medium);
}

.toast {
  position: fixed;
  z-index: 2;
  inset: 16px 16px auto;
  display: flex;
  justify-content: center;
  pointer-events: none;

  .notice {
    max-width: 32rem;
    box-shadow: var(--shadow-raised);
    font-weight: 600;
    animation: fade-in var(--fade-duration);
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 56px;
  text-align: center;

  .lucide {
    width: 32px;
    height: 32px;
    color: var(--color-text-muted);
  }
}

.loading-state {
  display: flex;
  justify-content: center;
  gap: 8px;
  padding-block: 24px;
}

.error-state {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 8px;

  .notice {
    flex: 999 1 20rem;
  }
  .button {
    flex-grow: 1;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: rotate 1s linear infinite;
  }
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
