import { statSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContext } from '@playwright/test';

import { getAppExportDirectory } from './build-directories';

/** A `localhost` name is a secure context, which geolocation and Web Crypto require. */
export const APP_ORIGIN = 'http://app.localhost';

/** Serves the export from a route, so that the app starts offline as an installed one does. */
export async function routeAppFiles(context: BrowserContext): Promise<void> {
  const directory = getAppExportDirectory();
  await context.route(`${APP_ORIGIN}/**`, (route, request) => {
    const filePath = path.join(directory, decodeURIComponent(new URL(request.url()).pathname));
    const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
    return route.fulfill({ path: isFile ? filePath : path.join(directory, 'index.html') });
  });
}
