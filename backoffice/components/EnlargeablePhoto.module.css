.photo {
  button {
    display: block;
    width: 100%;
    padding: 0;
    overflow: hidden;
    border: 0;
    border-radius: 12px;
    background: var(--surface);
    cursor: zoom-in;
  }

  img {
    display: block;
    width: 100%;
    height: 300px;
    object-fit: contain;
  }

  figcaption {
    margin-top: 8px;
    color: var(--text-muted);
    font-size: 13px;
  }
}

.enlarged img {
  display: block;
  width: 100%;
  border-radius: 12px;
}
