.workspace {
  display: flex;
}

.content {
  flex: 1;
  min-width: 0;
  max-width: 1280px;
  margin: 0 auto;
  padding: 0 clamp(16px, 3vw, 40px) 64px;

  main {
    padding-top: 16px;
  }
}
