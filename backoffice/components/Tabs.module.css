.tabs {
  display: flex;
  flex-wrap: wrap;
  align-self: flex-start;
  padding: 3px;
  border-radius: 12px;
  background: var(--surface);

  label {
    position: relative;
    padding: 5px 14px;
    border-radius: 9px;
    color: var(--text-muted);
    font-weight: 600;
  }

  label:hover {
    color: var(--text);
  }

  label:has(:checked) {
    background: var(--background);
    box-shadow: var(--shadow-control);
    color: var(--text);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}
