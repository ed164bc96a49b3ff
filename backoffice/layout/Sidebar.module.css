.sidebar {
  position: sticky;
  top: 0;
  flex: none;
  width: 240px;
  height: 100dvh;
  padding: 0 12px 16px;
  overflow-y: auto;
  scroll-padding-top: 68px;
  border-right: 1px solid var(--border);
  background: var(--canvas);

  section {
    margin-top: 14px;
  }

  h2 {
    padding: 0 10px 2px;
    color: var(--text-muted);
    font-size: 12px;
    font-weight: 500;
  }
}

.brand {
  position: sticky;
  z-index: 1;
  top: 0;
  display: flex;
  align-items: center;
  gap: 10px;
  height: 68px;
  padding: 0 4px;
  background: inherit;
  color: var(--text-muted);
  font-size: 13px;

  strong {
    margin-right: 4px;
    color: var(--text);
    font-size: 18px;
    font-weight: 700;
    letter-spacing: -0.02em;
  }
}

.link {
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  height: 30px;
  padding: 0 10px;
  border-radius: 8px;
  font-weight: 500;

  svg {
    color: var(--text-muted);
  }

  &:hover {
    background: var(--surface);
  }

  &[aria-current='page'] {
    background: var(--primary);
    color: var(--on-primary);
    font-weight: 600;
  }

  &[aria-current='page'] svg {
    color: inherit;
  }
}

.count {
  min-width: 20px;
  margin: 0 -2px 0 auto;
  padding: 0 6px;
  border-radius: 9px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 12px;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  text-align: center;
}

@media (width < 900px) {
  .sidebar {
    width: 61px;
  }

  .label {
    display: none;
  }

  .count {
    position: absolute;
    top: -4px;
    right: -6px;
  }
}
