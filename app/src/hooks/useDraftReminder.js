import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';

import { ROUTES } from '../constants/routes.js';
import { completeDraft, isDraftEmpty } from '../forms/checkInDraft.js';
import { selectDraft } from '../store/draftSlice.js';
import { showToast } from '../utils/toast.js';
import { usePermission } from './useTeam.js';

/** Offers to continue an unfinished check-in: at launch, and after its form was left with changes. */
export const useDraftReminder = () => {
  const store = useStore();
  const navigation = useNavigation();
  const { isAllowed } = usePermission('checkIn');
  const remindedDraftRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const draft = selectDraft(store.getState());
      if (!isAllowed || draft === remindedDraftRef.current) return;
      if (isDraftEmpty(completeDraft(draft))) return;
      remindedDraftRef.current = draft;
      showToast('Your unfinished check-in is kept on this device', {
        type: 'info',
        action: { label: 'Continue', onPress: () => navigation.navigate(ROUTES.checkIn) },
      });
    }, [store, navigation, isAllowed]),
  );
};
