import * as BackgroundTask from 'expo-background-task';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'keyrail.readNotifications';
const TOKEN_KEY = 'keyrail.feedToken';
// The shortest interval that Android allows. iOS treats it as a hint.
const INTERVAL_MINUTES = 15;
// The task usually runs while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const readToken = () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);

const isAvailable = async () =>
  (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available;

/** The task that reads the notification feed while the app is closed, and its token. */
export const backgroundFeed = {
  defineTask: (readFeed) =>
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        const token = await readToken();
        if (token) await readFeed(token);
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch {
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    }),

  /** Calls `issueToken` only when no token is stored. */
  start: async (issueToken) => {
    if (!(await isAvailable())) return;
    if (!(await readToken())) {
      await SecureStore.setItemAsync(TOKEN_KEY, await issueToken(), KEYCHAIN_OPTIONS);
    }
    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
  },

  stop: async () => {
    await SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
    if (await isAvailable()) await BackgroundTask.unregisterTaskAsync(TASK_NAME);
  },
};
