import { useSelector } from 'react-redux';

import { useSyncEngine } from '../context/SyncProvider.js';
import { selectAttentionItems, selectWaitingGroups } from '../store/unsentChangeSelectors.js';

export const useAttentionItems = () => useSelector(selectAttentionItems);

export const useWaitingGroups = () => useSelector(selectWaitingGroups);

export const useFixes = () => useSyncEngine().fixes;
