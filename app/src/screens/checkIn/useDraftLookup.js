import { createInvalidError } from '@keyrail/domain/errors';
import { MISSING_IDENTIFIER_MESSAGE } from '@keyrail/domain/schemas/commands';
import { useEffect, useEffectEvent, useState } from 'react';

import { applyLookup, isCurrentQuery } from '../../forms/checkInDraft.js';
import { parseField } from '../../forms/formValues.js';
import { isLookupSupported } from '../../forms/registryFields.js';
import { useRegistryLookup } from '../../hooks/useRegistryLookup.js';
import { useSession } from '../../hooks/useSession.js';
import { NetworkError } from '../../services/apiClient.js';
import { showToast } from '../../utils/toast.js';

const NO_SIGNAL_MESSAGE = 'No signal – enter details manually, or refresh them later';

/**
 * Looks up the identifier of `draft`. `status` is 'idle', 'loading', 'found', 'notFound' or
 * 'failed', and returns to 'idle' when the identifier changes.
 */
export const useDraftLookup = ({ draft, changeDraft, form }) => {
  const kind = draft.identifierKind;
  const isSupported = isLookupSupported(kind, useSession().capabilities);
  const lookUpVehicle = useRegistryLookup();
  const [attempt, setAttempt] = useState(null);
  if (attempt && !isCurrentQuery(draft, attempt.query)) setAttempt(null);
  const pendingQuery = attempt?.status === 'loading' ? attempt.query : null;

  const handleFields = useEffectEvent((query, fields) => {
    changeDraft((currentDraft) => applyLookup(currentDraft, query, fields));
    setAttempt({ query, status: 'found' });
  });

  const handleError = useEffectEvent((query, error) => {
    const isNotFound = error.status === 404;
    setAttempt({ query, status: isNotFound ? 'notFound' : 'failed' });
    const message = error instanceof NetworkError ? NO_SIGNAL_MESSAGE : error.message;
    if (!isNotFound) showToast(message, { type: 'error' });
  });

  useEffect(() => {
    if (!pendingQuery) return undefined;
    let isCancelled = false;
    lookUpVehicle(pendingQuery).then(
      (fields) => isCancelled || handleFields(pendingQuery, fields),
      (error) => isCancelled || handleError(pendingQuery, error),
    );
    return () => {
      isCancelled = true;
    };
  }, [pendingQuery, lookUpVehicle]);

  /** Returns false, and shows the reason beside the field, when `text` is not a valid identifier. */
  const startLookup = (text) => {
    const { data: identifier, error } = parseField(kind, text);
    if (identifier) {
      setAttempt({ query: { kind, identifier }, status: 'loading' });
      return true;
    }
    const message = error?.issues[0].message ?? MISSING_IDENTIFIER_MESSAGE;
    form.showError(createInvalidError(message, { [kind]: message }));
    return false;
  };

  return { isSupported, status: attempt?.status ?? 'idle', startLookup };
};
