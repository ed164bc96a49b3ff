.topBar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  height: 68px;
}

.search {
  position: relative;
  flex: 0 1 400px;
  min-width: 0;

  svg {
    position: absolute;
    top: 11px;
    left: 12px;
    color: var(--text-muted);
    pointer-events: none;
  }

  input {
    width: 100%;
    height: 38px;
    padding: 0 12px 0 36px;
    border: 0;
    border-radius: var(--radius-control);
    background: var(--surface);
  }

  input::placeholder {
    color: var(--text-muted);
  }

  input:focus-visible {
    outline-color: var(--text);
    outline-offset: -1px;
  }
}

.account {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-right: -12px;
}

.avatar {
  display: grid;
  flex: none;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 13px;
  font-weight: 700;
  place-items: center;
  text-transform: uppercase;
}

.email {
  font-size: 13px;
  font-weight: 500;

  @media (width < 900px) {
    display: none;
  }
}
