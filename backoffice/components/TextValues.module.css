.muted {
  color: var(--text-muted);
}

.captioned {
  display: inline-flex;
  flex-direction: column;
  line-height: 1.4;

  small {
    color: var(--text-muted);
    font-size: 13px;
    font-weight: 400;
  }
}

.time {
  white-space: nowrap;
}

.link {
  display: inline-block;
}

.link:hover strong {
  text-decoration: underline;
}

.copyable {
  display: inline-flex;
  align-items: baseline;
  gap: 2px;

  code {
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    text-wrap: balance;
  }

  button {
    align-self: center;
    margin: -6px -6px -6px 0;
  }
}
