.dialog {
  width: 520px;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: var(--radius-dialog);
  animation: enter 160ms ease-out;
  background: var(--background);
  box-shadow: var(--shadow-raised);
  color: inherit;

  &[data-wide='true'] {
    width: 720px;
  }

  &::backdrop {
    background: var(--backdrop);
  }

  > header {
    margin: 0 32px 20px 0;
    overflow-wrap: anywhere;
  }

  > header h2 {
    font-size: 18px;
    font-weight: 700;
  }

  > header p {
    margin-top: 4px;
    color: var(--text-muted);
  }
}

.closeButton {
  position: absolute;
  top: 22px;
  right: 20px;
}

.actions {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
  margin-top: 8px;
}

@keyframes enter {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}
