import { createServer } from 'vite';

import { runCommand } from '@/server/src/setup/startup-errors';

import { buildLocalUrl, DEVELOPMENT_HOST, readDevelopmentSettings } from './development-settings';

void runCommand(async () => {
  const { PORT, CONSOLE_PORT } = readDevelopmentSettings();
  const server = await createServer({
    root: 'admin',
    clearScreen: false,
    server: {
      host: DEVELOPMENT_HOST,
      port: CONSOLE_PORT,
      strictPort: true,
      // The console calls the API on its own origin.
      proxy: { '^/(?!admin|$)': buildLocalUrl(PORT) },
    },
  });
  await server.listen();
});
