.directory-filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;

  .search-box {
    flex: 999 1 18rem;
  }
  .segmented-control {
    flex: auto;
  }
}

.directory-footer {
  display: grid;
  justify-items: center;
  gap: 12px;
}

.directory-table {
  width: 100%;
  text-align: left;

  td {
    color: var(--color-text-muted);
  }

  tbody tr {
    --row-color: var(--color-surface);
    position: relative;

    &:hover {
      --row-color: color-mix(in srgb, var(--color-text) 3%, var(--color-surface));
    }
    &:active {
      --row-color: var(--color-surface-inset);
    }
  }

  /* The name's button covers its whole row. */
  button {
    padding: 0;
    border: 0;
    outline: 0;
    background: none;
    font-weight: 600;
    text-align: left;
    cursor: pointer;

    &::after {
      content: '';
      position: absolute;
      inset: 0;
      border-radius: var(--radius-medium);
    }
    &:focus-visible::after {
      outline: 2px solid var(--color-info);
    }
  }

  @media (width >= 62rem) {
    border-spacing: 0 4px;
    table-layout: fixed;

    thead th {
      padding: 4px 0 4px 16px;
      font-weight: inherit;

      &:last-child {
        width: 9rem;
      }
    }

    tbody tr > * {
      padding: 14px 0 14px 16px;
      background: var(--row-color);

      &:first-child {
        border-radius: var(--radius-medium) 0 0 var(--radius-medium);
      }
      &:last-child {
        border-radius: 0 var(--radius-medium) var(--radius-medium) 0;
      }
    }
  }

  @media (width < 62rem) {
    display: block;

    thead,
    td:empty {
      display: none;
    }
    tbody {
      display: grid;
      gap: 8px;
    }

    tbody tr {
      display: flex;
      flex-wrap: wrap;
      gap: 0 8px;
      padding: 12px 16px;
      border-radius: var(--radius-medium);
      background: var(--row-color);
    }

    th {
      flex: 1 1 7rem;
      font-size: var(--size-large);
    }
    td:not(:last-child) {
      order: 1;
      width: 100%;
    }
    td.monospace::before {
      content: attr(data-label) ' ';
    }
  }
}
