// Builds the production web app, and the service worker that lets it open offline.
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { generateSW } from 'workbox-build';

import { runExpo } from './runExpo.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));
const MAX_PRECACHED_FILE_BYTES = 8 * 1024 * 1024;

console.log('Building the web app. The first build takes about a minute.');
await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]);

// Without skipWaiting, a new release waits until the user accepts it or closes every tab.
const { count: fileCount, warnings } = await generateSW({
  swDest: join(OUTPUT_DIRECTORY, 'sw.js'),
  globDirectory: OUTPUT_DIRECTORY,
  globPatterns: ['**/*'],
  // Sentry is large, is loaded only with a DSN, and can send nothing offline.
  globIgnores: ['metadata.json', '**/sentry-*.js'],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  cleanupOutdatedCaches: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(`generateSW reported: ${warnings.join(' ')}`);

console.log(`Built ${fileCount} files in ${OUTPUT_DIRECTORY}`);
