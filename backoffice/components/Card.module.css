.card,
.frame {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--background);
}

.card {
  --placeholder-padding: 28px;

  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 20px;

  > .frame {
    margin: 0 -20px;
    border-width: 1px 0;
    border-radius: 0;
  }

  > .frame:last-child {
    margin-bottom: -20px;
    border-bottom: 0;
  }
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;

  h2 {
    font-size: 16px;
    font-weight: 600;
  }

  p {
    color: var(--text-muted);
    font-size: 13px;
  }
}
