.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;

  > label {
    font-size: 13px;
    font-weight: 600;
  }

  > p {
    color: var(--text-muted);
    font-size: 13px;
  }

  > p[role='alert'] {
    color: var(--error);
  }
}

.control,
.options {
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--background);

  &[aria-invalid='true'] {
    border-color: var(--error);
  }
}

.control {
  width: 100%;
  padding: 10px 12px;
  box-shadow: var(--shadow-control);

  &:is(textarea) {
    resize: vertical;
  }

  &::placeholder {
    color: var(--text-muted);
  }

  &:focus-visible {
    outline-color: var(--text);
    outline-offset: -1px;
  }

  &[aria-invalid='true']:focus-visible {
    outline-color: var(--error);
  }

  &:disabled {
    background: var(--surface);
    color: var(--text-muted);
  }
}

.select {
  position: relative;

  select {
    padding-right: 36px;
    appearance: none;
  }

  svg {
    position: absolute;
    top: 14px;
    right: 12px;
    color: var(--text-muted);
    pointer-events: none;
  }
}

.options {
  overflow: hidden;
  outline: none;

  &:empty {
    display: none;
  }

  label {
    display: flex;
    align-items: center;
    gap: 10px;
    padding: 9px 12px;
    cursor: pointer;
  }

  label + label {
    border-top: 1px solid var(--border);
  }

  label:hover,
  label:has(:checked) {
    background: var(--canvas);
  }

  input {
    flex: none;
    width: 16px;
    height: 16px;
    margin: 0;
    accent-color: var(--primary);
  }
}
