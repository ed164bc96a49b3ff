.share {
  font-size: 24px;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.meter {
  position: relative;
  height: 10px;
  margin-bottom: 20px;
  border-radius: 5px;
  background: var(--surface);
}

.level {
  height: 100%;
  border-radius: inherit;
  background: var(--tone);
}

.threshold {
  position: absolute;
  top: -4px;
  padding: 16px 0 0 6px;
  border-left: 2px solid var(--text);
  color: var(--text-muted);
  font-size: 12px;
  white-space: nowrap;
}
