.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.inline {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  vertical-align: middle;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 16px;
}

.split {
  display: grid;
  gap: 16px;

  @media (width >= 1100px) {
    grid-template-columns: minmax(0, 1fr) 360px;
  }
}
