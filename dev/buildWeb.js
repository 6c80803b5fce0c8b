// Exports the development entry point for a browser, so that tests can run its stand-ins.
import { runExpo } from '@keyrail/app/scripts/runExpo.js';

await runExpo(
  ['export', '--platform', 'web', '--no-minify', '--output-dir', '.build'],
  import.meta.dirname,
);
