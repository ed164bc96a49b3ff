.label {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  font-variant-numeric: tabular-nums;
  vertical-align: middle;
  white-space: nowrap;
}

.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;

  &:not(img) {
    background: var(--primary);
    color: var(--on-primary);
    font-size: 13px;
    font-weight: 700;
  }
}
