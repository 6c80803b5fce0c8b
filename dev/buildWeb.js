// Bundles the development entry point for a browser, so that tests can run its stand-ins.
// It runs in the app's Expo project, where it reuses Metro's cache from `npm run build`.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runExpo } from '@keyrail/app/scripts/runExpo.js';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '.build');

await runExpo([
  'export:embed',
  ...['--platform', 'web'],
  ...['--dev', 'false'],
  ...['--entry-file', join(import.meta.dirname, 'app/index.js')],
  ...['--bundle-output', join(OUTPUT_DIRECTORY, 'index.js')],
  ...['--assets-dest', OUTPUT_DIRECTORY],
]);

const template = await readFile(new URL('../app/public/index.html', import.meta.url), 'utf8');
const page = template
  .replace('%LANG_ISO_CODE%', 'en-GB')
  .replace('</body>', '<script src="/index.js"></script></body>');
await writeFile(join(OUTPUT_DIRECTORY, 'index.html'), page);
