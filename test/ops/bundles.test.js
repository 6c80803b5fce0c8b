import assert from 'node:assert/strict';
import { readFile, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { runExpo } from '../../app/scripts/runExpo.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../app/.build/bundles', import.meta.url));

/** The repository-relative paths of the modules in every chunk of a platform's bundle. */
const listBundledModules = async (platform) => {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const sourceMaps = await Promise.all(
    sourceMapNames.map(async (name) => JSON.parse(await readFile(join(directory, name), 'utf8'))),
  );
  return sourceMaps.flatMap(({ sources }) => sources);
};

describe('production bundles', () => {
  // The Hermes bytecode compiler has no build for Linux on Arm.
  before(() =>
    runExpo(['export', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]),
  );
  after(() => rm(OUTPUT_DIRECTORY, { recursive: true, force: true }));

  for (const platform of ['android', 'ios', 'web']) {
    test(`the ${platform} bundle holds the app`, async () => {
      const modulePaths = await listBundledModules(platform);

      assert.ok(modulePaths.includes('/app/src/App.js'));
    });

    test(`the ${platform} bundle holds nothing from dev/, test/, bench/ or server/`, async () => {
      const modulePaths = await listBundledModules(platform);

      assert.deepEqual(
        modulePaths.filter((path) => /^\/(dev|test|bench|server)\//.test(path)),
        [],
      );
    });
  }
});

describe('native configuration', () => {
  let androidManifest;
  let infoPlist;

  before(async () => {
    const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
    const { android, ios } = config._internal.modResults;
    androidManifest = android.manifest.manifest;
    infoPlist = ios.infoPlist;
  });

  test('the Android manifest requests only permissions that the app uses', () => {
    const permissions = androidManifest['uses-permission']
      .map((element) => element.$)
      .filter((attributes) => attributes['tools:node'] !== 'remove')
      .map((attributes) => attributes['android:name'].replace('android.permission.', ''));

    assert.deepEqual(permissions.sort(), [
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('iOS asks only for the camera, Face ID and the photo library', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(usageKeys.sort(), [
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('iOS refuses plain HTTP to the internet', () => {
    assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });

  test('the app declares itself light-only to iOS', () => {
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Light');
  });
});
