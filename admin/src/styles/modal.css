html:has(.modal) {
  overflow: hidden;
}

.modal {
  padding: 0;
  border: 0;
  background: var(--color-background);
  color: var(--color-text);
  animation: fade-in var(--fade-duration);

  &::backdrop {
    background: rgb(0 0 0 / 50%);
    animation: fade-in var(--fade-duration);
  }
}

.modal-alert {
  width: 28rem;
  max-width: calc(100% - 24px);
  padding: clamp(16px, 5vw, 24px);
  border-radius: var(--radius-large);
  background: var(--color-surface);
}

.modal-drawer,
.modal-fullscreen {
  width: 100%;
  max-width: 100%;
  height: 100%;
  max-height: 100%;
}
.modal-drawer {
  width: 35rem;
  margin-right: 0;
}

.drawer {
  display: flex;
  flex-direction: column;
  height: 100%;

  > * {
    padding: 12px clamp(12px, 4vw, 24px);
  }

  /* With the keyboard open there is no room for a fixed heading and footer. */
  @media (height < 30rem) {
    height: auto;
  }
}

.drawer-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-bottom: 4px;
}
.drawer-body {
  flex: auto;
  padding-block: 0 24px;
  overflow-y: auto;
  scroll-padding-block: 40px 80px;
}
.drawer-footer {
  gap: 12px;
  background: var(--color-surface);
  box-shadow: var(--shadow-raised);
  z-index: 1;
}
