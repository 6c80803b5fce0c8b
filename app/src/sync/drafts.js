import { parseCommandFields } from '@keyrail/domain/schemas/commands';

import { buildCheckInFields, completeDraft } from '../forms/checkInDraft.js';
import { draftChanged, draftWriteSettled, selectDraft } from '../store/draftSlice.js';
import { isCheckInEntry } from '../store/outboxEntry.js';
import { selectUserId } from '../store/sessionSlice.js';
import { createSerialQueue } from './scheduling.js';
import { readValue } from './storageAccess.js';
import { getDraftKey } from './storageKeys.js';

const DRAFT_VERSION = 1;

/** The fields of the command that saving `draft` would queue, or null when it is incomplete. */
const parseDraftFields = (draft) => {
  try {
    return parseCommandFields('checkIn', buildCheckInFields(completeDraft(draft)));
  } catch {
    return null;
  }
};

const isDraftQueued = (draft, entries) => {
  const fieldsText = JSON.stringify(parseDraftFields(draft));
  const fileNames = entries.map(({ photo }) => photo?.fileName);
  return (
    entries.some(
      (entry) => isCheckInEntry(entry) && JSON.stringify(entry.command.fields) === fieldsText,
    ) && draft.photos.every(({ fileName }) => fileNames.includes(fileName))
  );
};

/** The unfinished check-in, stored on every change so that it survives the app being killed. */
export const createDrafts = ({ services: { storage }, store, cache, outbox }) => {
  const enqueue = createSerialQueue();

  const readDraft = async (userId) => {
    const stored = await readValue(storage, getDraftKey(userId));
    if (stored?.version !== DRAFT_VERSION) return null;
    if (!isDraftQueued(stored.draft, await outbox.readEntries(userId))) return stored.draft;

    // The app was killed between queueing this check-in and clearing its draft.
    await storage.removeItem(getDraftKey(userId));
    return null;
  };

  const writeDraft = (key, draft) =>
    draft === null
      ? storage.removeItem(key)
      : storage.setItem(key, JSON.stringify({ version: DRAFT_VERSION, draft }));

  const setDraft = async (draft) => {
    const userId = selectUserId(store.getState());
    if (userId === null) return;
    store.dispatch(draftChanged(draft));
    const isStored = await enqueue(() =>
      cache.writeWithEviction(() => writeDraft(getDraftKey(userId), draft)),
    ).then(
      () => true,
      () => false,
    );
    store.dispatch(draftWriteSettled({ isStored }));
  };

  /** Merges `changes` into the draft: an object, or a function from the current draft to one. */
  const updateDraft = (changes) => {
    const draft = selectDraft(store.getState()) ?? { photos: [] };
    return setDraft({ ...draft, ...(typeof changes === 'function' ? changes(draft) : changes) });
  };

  return { readDraft, updateDraft, clearDraft: () => setDraft(null) };
};
