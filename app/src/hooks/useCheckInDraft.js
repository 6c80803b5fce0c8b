import { useSelector } from 'react-redux';

import { useSyncEngine } from '../context/SyncProvider.js';
import { selectDraft, selectIsDraftStored } from '../store/draftSlice.js';

/** The unfinished check-in, or null. It holds `photos` and whatever else the form puts in it. */
export const useCheckInDraft = () => {
  const { updateDraft, clearDraft } = useSyncEngine().drafts;
  const draft = useSelector(selectDraft);
  const isDraftStored = useSelector(selectIsDraftStored);
  return { draft, isDraftStored, updateDraft, clearDraft };
};
