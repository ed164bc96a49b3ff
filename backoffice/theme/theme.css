@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('../../assets/fonts/Pretendard-Regular.otf');
}

@font-face {
  font-family: Pretendard;
  font-weight: 500;
  font-display: swap;
  src: url('../../assets/fonts/Pretendard-Medium.otf');
}

@font-face {
  font-family: Pretendard;
  font-weight: 600;
  font-display: swap;
  src: url('../../assets/fonts/Pretendard-SemiBold.otf');
}

@font-face {
  font-family: Pretendard;
  font-weight: 700;
  font-display: swap;
  src: url('../../assets/fonts/Pretendard-Bold.otf');
}

:root {
  color-scheme: light dark;

  --background: light-dark(#ffffff, #0b0e11);
  --canvas: light-dark(#f9f9fb, #12161a);
  --surface: light-dark(#f2f2f7, #1e2329);
  --border: light-dark(#e6e8ea, #2b3139);
  --text: light-dark(#1e2329, #eaecef);
  --text-muted: light-dark(#646d7c, #929aa5);
  --disabled: light-dark(#b7bdc6, #474d57);
  --primary: light-dark(#000000, #eaecef);
  --on-primary: light-dark(#ffffff, #0b0e11);
  --accent: #f0b90b;
  --on-accent: #000000;
  --destructive: #c92a45;
  --on-destructive: #ffffff;
  --error: light-dark(#c92a45, #ff7080);
  --link: light-dark(#1763d1, #62a3ff);
  --backdrop: rgb(11 14 17 / 55%);

  --radius-control: 10px;
  --radius-card: 16px;
  --radius-dialog: 24px;
  --shadow-control: 0 1px 2px rgb(11 14 17 / 6%);
  --shadow-raised: 0 16px 48px rgb(11 14 17 / 12%);
}

/* A component with `data-tone` draws with --tone on --tone-tint. */
[data-tone='neutral'] {
  --tone: var(--text-muted);
  --tone-tint: var(--surface);
}

[data-tone='info'] {
  --tone: var(--link);
  --tone-tint: light-dark(#e8f0fc, #14243d);
}

[data-tone='success'] {
  --tone: light-dark(#027a50, #2ec98a);
  --tone-tint: light-dark(#e4f4ed, #102a20);
}

[data-tone='warning'] {
  --tone: light-dark(#8a6100, #f0b90b);
  --tone-tint: light-dark(#fef6d8, #2e2608);
}

[data-tone='error'] {
  --tone: var(--error);
  --tone-tint: light-dark(#fbebed, #33181e);
}
