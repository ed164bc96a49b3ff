import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  // Relative asset URLs let any web server host the files under any path.
  base: './',
  build: {
    outDir: '../build/backoffice',
    emptyOutDir: true,
    // In kB. One chunk means that a deploy never breaks a tab that is open.
    chunkSizeWarningLimit: 1200,
    // The libraries' "use client" directives are for server rendering.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
