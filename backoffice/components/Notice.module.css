.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--tone-tint);
  color: var(--tone);
  overflow-wrap: anywhere;

  > svg {
    margin-top: 2px;
  }
}
