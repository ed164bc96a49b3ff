.fileArea {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 24px;
  border: 1px dashed var(--disabled);
  border-radius: var(--radius-card);
  background: var(--canvas);
  overflow-wrap: anywhere;
  text-align: center;

  &:hover,
  &:has(:focus-visible) {
    border-color: var(--text);
  }

  /* The input covers the area, so it takes both clicks and dropped files. */
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

.line {
  overflow-wrap: anywhere;
}
