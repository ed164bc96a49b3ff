*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.5 Pretendard,
    system-ui,
    sans-serif;
  /* Pretendard would draw the x of 0x12 as a multiplication sign. */
  font-variant-ligatures: none;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
dl,
dd,
figure {
  margin: 0;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

a {
  color: inherit;
  text-decoration: none;
}

/* Pretendard's ss06 tells l from I in an address or an id. */
code {
  font-family: inherit;
  font-feature-settings: 'ss06';
}

strong {
  font-weight: 600;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

body [data-sonner-toaster][data-sonner-theme] {
  --normal-bg: var(--primary);
  --normal-border: var(--primary);
  --normal-text: var(--on-primary);
  --border-radius: var(--radius-control);

  font-family: inherit;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
