import { rm } from 'node:fs/promises';
import { createDatabase, dropDatabase, renameDatabase, SetupError } from '../database.js';
import { loadDemoDealership } from '../demo/loadDemoDealership.js';
import { getMediaDirectory, startDevApi } from './devApi.js';

const DEV_DATABASE_PATTERN = /^keyrail_dev(_[a-z0-9_]{1,40})?$/;

export const getDevDatabaseName = (environment) => {
  const databaseName = environment.KEYRAIL_DEV_DATABASE || 'keyrail_dev';
  if (!DEV_DATABASE_PATTERN.test(databaseName)) {
    throw new SetupError(
      'KEYRAIL_DEV_DATABASE must be "keyrail_dev_" followed by up to 40 lower-case letters, ' +
        'digits or underscores.',
    );
  }
  return databaseName;
};

/**
 * Creates `databaseName` with the demo dealership in it. The database has a temporary name until
 * the load is complete, so an interrupted load is never served and the next start repeats it.
 */
export const createDemoDatabase = async (databaseName) => {
  const temporaryName = `${databaseName}_loading`;
  const mediaDirectory = getMediaDirectory(databaseName);
  await rm(mediaDirectory, { recursive: true, force: true });
  await dropDatabase(temporaryName);
  await createDatabase(temporaryName);

  const api = await startDevApi({ databaseName: temporaryName, mediaDirectory });
  console.log(`Loading the demo dealership into the database ${databaseName}…`);
  await loadDemoDealership(api).finally(api.stop);
  await renameDatabase(temporaryName, databaseName);
};
