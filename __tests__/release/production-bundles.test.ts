import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MINUTE_MS } from '@home-care-clock/domain';
import ts from 'typescript';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { REPOSITORY_ROOT, runExpo } from './run-expo';

const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;

/** Packages that the app does not use. expo-router itself depends on some of them. */
const EXCLUDED_PACKAGES = [
  '@gorhom/bottom-sheet',
  'eventemitter3',
  'expo-constants',
  'expo-haptics',
  'expo-store-review',
  'expo-symbols',
  'expo-system-ui',
  'expo-web-browser',
  'i18next',
  'react-i18next',
  'react-native-svg',
];

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'home-care-clock-export-'));

/** The repository's own modules in the bundle for `platform`, according to its source map. */
async function readBundledModules(platform: string) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const [fileName = ''] = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const sourceMap: Record<'sources' | 'sourcesContent', string[]> = JSON.parse(
    await readFile(path.join(directory, fileName), 'utf8'),
  );
  return sourceMap.sources
    .map((source, index) => ({
      filePath: source.replace(REPOSITORY_ROOT, '').replace(/^\//, ''),
      sourceText: sourceMap.sourcesContent[index] ?? '',
    }))
    .filter(({ filePath }) => !filePath.includes('node_modules/'));
}

beforeAll(async () => {
  // The Hermes compiler has no build for Linux on Arm.
  const options = ['--no-bytecode', '--no-minify', '--source-maps', '--max-workers', '2'];
  await runExpo(
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    ...options,
    '--output-dir',
    outputDirectory,
  );
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the production %s bundle', (platform) => {
  let modules: Awaited<ReturnType<typeof readBundledModules>>;
  let filePaths: string[];

  beforeAll(async () => {
    modules = await readBundledModules(platform);
    filePaths = modules.map(({ filePath }) => filePath);
  });

  it('contains the screens, the device adapters and the domain rules', () => {
    expect(filePaths).toEqual(
      expect.arrayContaining([
        'app/_layout.tsx',
        'device/location-service.ts',
        'domain/src/index.ts',
      ]),
    );
  });

  it('contains no development, test or server code', () => {
    const forbiddenPattern = /^(admin|bench|dev|e2e|server)\/|__tests__\//;
    expect(filePaths.filter((filePath) => forbiddenPattern.test(filePath))).toEqual([]);
  });

  it('imports none of the excluded packages', () => {
    const importedPackages = modules
      .flatMap(({ sourceText }) => ts.preProcessFile(sourceText, true, true).importedFiles)
      .map(({ fileName }) => fileName.match(/^(@[^/]*\/)?[^/]+/)?.[0]);
    expect(importedPackages).toContain('expo-location');
    expect(EXCLUDED_PACKAGES.filter((name) => importedPackages.includes(name))).toEqual([]);
  });
});
