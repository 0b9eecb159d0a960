import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  // MapLibre's worker is an ES module.
  worker: { format: 'es' },
  // Browsers refuse a data: URL in <use href>, so the SVG sprites must stay files.
  build: { assetsInlineLimit: 0 },
});
