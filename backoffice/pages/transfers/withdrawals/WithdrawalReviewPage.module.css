.reasons {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
