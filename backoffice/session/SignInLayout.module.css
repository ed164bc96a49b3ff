.page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 100dvh;
  padding: 32px 20px;
  background:
    radial-gradient(
      circle at 96% 2%,
      color-mix(in srgb, var(--accent) 14%, transparent) 22vmax,
      transparent calc(22vmax + 1px)
    ),
    radial-gradient(
      circle at 2% 100%,
      var(--surface) 15vmax,
      transparent calc(15vmax + 1px)
    );

  > h1 {
    margin-top: 16px;
    font-size: 24px;
    font-weight: 700;
    letter-spacing: -0.02em;
  }

  > p,
  > small {
    color: var(--text-muted);
    text-align: center;
  }

  > small {
    font-size: 13px;
  }
}

.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: min(100%, 420px);
  margin: 24px 0;
  padding: 32px;
  border: 1px solid var(--border);
  border-radius: 32px;
  background: var(--background);
  box-shadow: var(--shadow-raised);
}
