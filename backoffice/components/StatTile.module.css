.statistic {
  color: var(--text-muted);
  font-size: 13px;
}

.value {
  color: var(--text);
  font-size: 24px;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: -0.02em;
}
