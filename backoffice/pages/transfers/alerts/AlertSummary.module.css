.summary {
  display: flex;
  align-items: flex-start;
  gap: 12px;
  padding: 4px 0;
  overflow-wrap: anywhere;

  > div {
    display: grid;
    gap: 2px;
  }

  a {
    color: var(--link);
    font-weight: 500;
    white-space: nowrap;
  }
}

.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--radius-control);
  background: var(--tone-tint);
  color: var(--tone);
}
