import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  server: {
    port: 3000,
    strictPort: true,
    // In production the API serves the console, so the two share an origin here as well.
    proxy: { '^/(?!admin|$)': { target: 'http://127.0.0.1:3001', ws: true } },
  },
  build: {
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/ },
            { name: 'map', test: /node_modules[\\/]leaflet[\\/]/ },
            { name: 'forms', test: /node_modules[\\/](zod|react-hook-form|react-select)[\\/]/ },
          ],
        },
      },
    },
  },
});
