.deposit-form {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: end;
  gap: 8px;
}
.deposit-form label {
  display: grid;
  gap: 2px;
  color: #646d7c;
  font-size: 13px;
}
.deposit-form button {
  flex: 1;
}
