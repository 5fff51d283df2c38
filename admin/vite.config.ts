import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  // Every page needs the same libraries, so splitting the bundle would save no download.
  build: { chunkSizeWarningLimit: 800 },
});
