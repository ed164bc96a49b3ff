import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  // Relative asset URLs let any web server host the files under any path.
  base: './',
  build: { outDir: '../build/backoffice', emptyOutDir: true },
});
