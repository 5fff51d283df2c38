.brand-mark {
  display: grid;
  flex: none;

  #house {
    stroke: var(--color-text);
  }
  #hands {
    stroke: var(--color-info);
  }
}

.sidebar {
  display: flex;
}
.sidebar-brand {
  display: flex;
  align-items: center;
  gap: 8px;

  strong {
    display: block;
    font-weight: 700;
    line-height: 1.2;
  }
}

.navigation {
  display: flex;

  a {
    display: flex;
    align-items: center;
    min-height: var(--target-size);
    border-radius: var(--radius-medium);
    color: var(--color-text-muted);
    font-weight: 600;
    text-decoration: none;

    &:hover,
    &[aria-current] {
      color: var(--color-text);
    }
    &:active,
    &[aria-current] {
      background: var(--color-surface);
    }
  }
}

.page {
  max-width: 76rem;
}
.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 12px;
  > div {
    flex: 1 1 8rem;
  }
}
.narrow-column {
  max-width: 46rem;
}

.branded-panel {
  justify-content: center;
  max-width: 27rem;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 24px 16px 64px;
}
.branded-panel-heading {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-bottom: 8px;
  text-align: center;
  text-wrap: balance;
}

@media (width >= 48rem) {
  .console {
    --navigation-height: 0px;
    display: grid;
    grid-template-columns: 15rem 1fr;
  }

  .sidebar {
    position: sticky;
    top: 0;
    flex-direction: column;
    height: 100dvh;
    padding: 36px 16px 16px;
    overflow-y: auto;
    background: var(--color-surface-inset);

    > .button {
      justify-content: flex-start;
      gap: 12px;
    }
  }

  .sidebar-brand {
    padding: 0 8px 28px;
    font-size: var(--size-large);
  }
  .navigation {
    flex-direction: column;
    gap: 4px;
    a {
      gap: 12px;
      padding-inline: 14px;
    }
  }

  .sidebar-account {
    margin-top: auto;
    padding: 24px 14px 8px;

    > * {
      display: block;
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  }

  .page {
    padding: 32px clamp(24px, 3vw, 40px);
  }
}

@media (width < 48rem) {
  .console {
    --navigation-height: calc(2.5rem + 24px);
  }
  .sidebar {
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    padding: 8px 4px 0 16px;
  }
  .sidebar-account {
    display: none;
  }

  .navigation {
    position: fixed;
    z-index: 1;
    inset: auto 0 0;
    height: var(--navigation-height);
    padding: 4px;
    background: var(--color-surface-inset);

    a {
      flex: auto;
      flex-direction: column;
      justify-content: center;
      font-size: var(--size-overline);
      white-space: nowrap;
    }
  }

  .page {
    padding: 16px 16px calc(var(--navigation-height) + 24px);
  }
}
