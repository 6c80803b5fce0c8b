import { draftChanged, draftWriteSettled, selectDraft } from '../store/draftSlice.js';
import { selectUserId } from '../store/sessionSlice.js';
import { createSerialQueue } from './scheduling.js';
import { readValue } from './storageAccess.js';
import { getDraftKey } from './storageKeys.js';

const DRAFT_VERSION = 1;

/** The unfinished check-in, stored on every change so that it survives the app being killed. */
export const createDrafts = ({ services: { storage }, store, cache }) => {
  const enqueue = createSerialQueue();

  const readDraft = async (userId) => {
    const stored = await readValue(storage, getDraftKey(userId));
    return stored?.version === DRAFT_VERSION ? stored.draft : null;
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
