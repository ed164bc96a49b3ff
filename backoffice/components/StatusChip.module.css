.chip {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
