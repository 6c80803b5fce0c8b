import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';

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
  // A photo that Android returns after destroying the app can start a draft just after launch.
  const hasDraft = useSelector((state) => !isDraftEmpty(completeDraft(selectDraft(state))));

  useFocusEffect(
    useCallback(() => {
      const draft = selectDraft(store.getState());
      if (!isAllowed || !hasDraft || draft === remindedDraftRef.current) return;
      remindedDraftRef.current = draft;
      showToast('Your unfinished check-in is kept on this device', {
        type: 'info',
        action: { label: 'Continue', onPress: () => navigation.navigate(ROUTES.checkIn) },
      });
    }, [store, navigation, isAllowed, hasDraft]),
  );
};
