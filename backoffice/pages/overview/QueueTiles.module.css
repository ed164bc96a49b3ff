.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(176px, 1fr));
  gap: 16px;
}

.tile {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  transition: border-color 120ms;

  &:hover {
    border-color: var(--text);
  }

  &[data-tone='neutral'] {
    color: var(--text-muted);
  }
}

.icon {
  display: grid;
  width: 36px;
  height: 36px;
  border-radius: var(--radius-control);
  background: var(--tone-tint);
  color: var(--tone);
  place-items: center;
}

.count {
  font-size: 32px;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1;
  text-align: right;
}

.label {
  grid-column: span 2;
  font-weight: 600;
}
