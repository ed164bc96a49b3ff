.list {
  display: flex;
  flex-direction: column;
  gap: 12px;

  > div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 24px;
  }

  dt {
    flex: none;
    color: var(--text-muted);
  }

  dd {
    min-width: 0;
    font-weight: 500;
    overflow-wrap: anywhere;
    text-align: right;
    text-wrap: balance;
  }
}
