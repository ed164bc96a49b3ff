.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 38px;
  padding: 0 16px;
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  background: var(--fill);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
  transition:
    background-color 120ms,
    scale 120ms;

  &[data-variant='primary'] {
    --fill: var(--primary);
    color: var(--on-primary);
  }

  &[data-variant='secondary'] {
    --fill: var(--background);
    border-color: var(--border);
    box-shadow: var(--shadow-control);
    color: var(--text);
  }

  &[data-variant='destructive'] {
    --fill: var(--destructive);
    color: var(--on-destructive);
  }

  &[data-variant='plain'] {
    --fill: transparent;
    color: var(--text-muted);
  }

  &[data-size='small'] {
    height: 30px;
    padding: 0 12px;
    border-radius: 8px;
    font-size: 13px;
  }

  &[data-size='large'] {
    height: 48px;
    font-size: 16px;
  }

  &[data-icon-only='true'] {
    aspect-ratio: 1;
    padding: 0;
  }

  &:hover:enabled {
    background: color-mix(in srgb, var(--fill), var(--text-muted) 14%);
  }

  &:active:enabled {
    scale: 0.98;
  }

  &:disabled {
    cursor: not-allowed;
    opacity: 0.5;
  }
}

.spinner {
  animation: rotate 800ms linear infinite;
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
