.parentLink {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  margin: 0 0 4px -4px;
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 500;

  &:hover {
    color: var(--text);
  }
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;
  margin-bottom: 24px;
}

.heading {
  flex: 1 1 320px;
  min-width: 0;

  p {
    max-width: 720px;
    margin-top: 2px;
    color: var(--text-muted);
  }
}

.titleRow {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;

  h1 {
    font-size: 24px;
    font-weight: 700;
    letter-spacing: -0.02em;
    overflow-wrap: anywhere;
  }
}
