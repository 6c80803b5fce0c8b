import { entriesRemoved, entriesStored, selectEntry } from '../store/outboxSlice.js';
import { selectUserId } from '../store/sessionSlice.js';
import { listKeys, parseStoredValue, readTexts, removeKeys } from './storageAccess.js';
import { getOutboxPrefix } from './storageKeys.js';

export const OUTBOX_VERSION = 1;

const getEntryKey = ({ authorId, command }) => `${getOutboxPrefix(authorId)}${command.id}`;

/** Null for a corrupt entry or one from a later release. Neither is ever deleted. */
const parseEntry = (text) => {
  const entry = parseStoredValue(text);
  return entry?.version === OUTBOX_VERSION ? entry : null;
};

/** Keeps the outbox the same in storage, in the Redux store and in other tabs. */
export const createOutbox = ({ services, store, cache }) => {
  const { storage } = services;
  const getUserId = () => selectUserId(store.getState());
  const getEntry = (commandId) => selectEntry(store.getState(), commandId) ?? null;

  // The user may have changed while a storage call was in progress.
  const showEntries = (entries) =>
    store.dispatch(entriesStored(entries.filter(({ authorId }) => authorId === getUserId())));

  const writeEntries = (entries) =>
    cache.writeWithEviction(() =>
      storage.multiSet(entries.map((entry) => [getEntryKey(entry), JSON.stringify(entry)])),
    );

  const readEntries = async (userId) => {
    const texts = await readTexts(storage, await listKeys(storage, getOutboxPrefix(userId)));
    return texts.map(parseEntry).filter(Boolean);
  };

  /** Stores all of `entries` or none, and only then shows them. */
  const addEntries = async (entries) => {
    try {
      await writeEntries(entries);
    } catch (error) {
      await removeKeys(storage, entries.map(getEntryKey)).catch(services.reportError);
      throw error;
    }
    showEntries(entries);
  };

  const replaceEntries = async (entries) => {
    await writeEntries(entries);
    showEntries(entries);
  };

  /** If the outcome cannot be stored, the next launch sends the command again, which is safe. */
  const recordOutcome = async (commandId, outcome) => {
    if (!getEntry(commandId)) return;
    const entry = { ...getEntry(commandId), ...outcome };
    showEntries([entry]);
    await writeEntries([entry]).catch(services.reportError);
  };

  const deleteStoredEntries = async (entries) => {
    await removeKeys(storage, entries.map(getEntryKey));
    const fileNames = entries.filter(({ photo }) => photo).map(({ photo }) => photo.fileName);
    await Promise.all(fileNames.map((fileName) => services.photoFiles.deleteFile(fileName)));
  };

  const discardEntries = async (entries) => {
    await deleteStoredEntries(entries);
    store.dispatch(entriesRemoved(entries.map(({ command }) => command.id)));
  };

  /** A sent entry stays in this tab until its own poll has caught up with the change. */
  const applyStoredText = (commandId, text) => {
    if (getEntry(commandId)?.isSent || text === JSON.stringify(getEntry(commandId))) return;
    const entry = parseEntry(text);
    if (entry) showEntries([entry]);
    else store.dispatch(entriesRemoved([commandId]));
  };

  /** The entry as it is stored now, since another tab may have sent or changed it. */
  const reloadEntry = async (entry) => {
    applyStoredText(entry.command.id, await storage.getItem(getEntryKey(entry)));
    return getEntry(entry.command.id);
  };

  const handleStorageChange = (key, text) => {
    const prefix = getOutboxPrefix(getUserId());
    if (key.startsWith(prefix)) applyStoredText(key.slice(prefix.length), text);
  };

  return {
    getEntry,
    readEntries,
    addEntries,
    replaceEntries,
    recordOutcome,
    deleteStoredEntries,
    discardEntries,
    reloadEntry,
    handleStorageChange,
  };
};
