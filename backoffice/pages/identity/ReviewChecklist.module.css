.checklist {
  display: grid;
  gap: 10px;
  margin: 0;
  padding: 0;
  counter-reset: step;

  li {
    display: flex;
    gap: 12px;
    counter-increment: step;
  }

  li::before {
    display: grid;
    flex: none;
    width: 22px;
    height: 22px;
    border-radius: 50%;
    background: var(--surface);
    content: counter(step);
    font-size: 12px;
    font-weight: 600;
    place-items: center;
  }
}
