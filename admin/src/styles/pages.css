.service-type-row {
  display: grid;
  grid-template-columns: 9rem 1fr auto;
  align-items: start;
  gap: 8px 12px;

  /* Aligns the button with the controls, below their labels. */
  > .button {
    margin-top: calc(1lh + 4px);
  }

  @media (width < 36rem) {
    grid-template-columns: 1fr auto;
    padding-bottom: 8px;

    > :nth-child(2) {
      grid-area: 2 / 1 / auto / -1;
    }
  }
}

.save-bar {
  gap: 12px;
  padding-block: 12px;

  &[data-docked='true'] {
    position: sticky;
    bottom: calc(var(--navigation-height) + 12px);
    background: var(--color-warning-container);
    box-shadow: var(--shadow-raised);

    .overline {
      color: var(--color-warning);
    }
  }
}

.report-card {
  gap: 12px;
  > .muted {
    flex: auto;
  }
}
