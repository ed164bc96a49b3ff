.scrollArea {
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
  text-align: left;

  th {
    padding: 10px 12px;
    background: var(--canvas);
    color: var(--text-muted);
    font-size: 12px;
    font-weight: 600;
    white-space: nowrap;
  }

  td {
    max-width: 420px;
    height: 52px;
    padding: 10px 12px;
    border-top: 1px solid var(--border);
    overflow-wrap: break-word;
  }

  tr > :first-child {
    padding-left: 20px;
  }

  tr > :last-child {
    padding-right: 20px;
  }

  [data-align='right'] {
    font-variant-numeric: tabular-nums;
    text-align: right;
    white-space: nowrap;
  }

  &[data-clickable='true'] tbody tr:hover {
    background: var(--canvas);
    cursor: pointer;
  }

  tr > .openCell {
    width: 42px;
    padding: 0 12px 0 0;
    line-height: 0;
  }
}

.footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  padding: 8px 20px;
  border-top: 1px solid var(--border);
  color: var(--text-muted);
  font-size: 13px;
}
