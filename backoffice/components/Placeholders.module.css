.emptyState {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: var(--placeholder-padding, 72px) 24px;
  text-align: center;

  h3 {
    margin-top: 12px;
    font-size: 16px;
    font-weight: 600;
  }

  > p {
    max-width: 420px;
    color: var(--text-muted);
    text-wrap: balance;
  }

  > button {
    margin-top: 16px;
  }
}

.icon {
  display: grid;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone);
  place-items: center;
}

.skeleton {
  div {
    display: grid;
    grid-template-columns: 3fr 2fr 1fr;
    gap: 12%;
    padding: 22px 20px;
  }

  div + div {
    border-top: 1px solid var(--border);
  }

  span {
    height: 14px;
    border-radius: 7px;
    animation: pulse 900ms ease-in-out infinite alternate;
    background: var(--surface);
  }
}

@keyframes pulse {
  to {
    opacity: 0.4;
  }
}
