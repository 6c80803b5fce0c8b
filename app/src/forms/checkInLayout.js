import { getDraftValues } from './checkInDraft.js';
import { CONDITION_FIELDS, DESCRIPTION_FIELDS, STATUS_FIELDS } from './formValues.js';

/** The identifier that a used car may have besides the one that it is checked in by. */
const SECOND_IDENTIFIERS = { vrm: 'vin', vin: 'vrm', lastSix: null };

export const getCheckInFieldOrder = (identifierKind) =>
  [
    identifierKind,
    'make',
    'model',
    ...DESCRIPTION_FIELDS,
    SECOND_IDENTIFIERS[identifierKind],
    ...CONDITION_FIELDS,
  ].filter(Boolean);

/**
 * Which optional fields the form shows. They stay collapsed while a lookup can fill them, but
 * nothing that the user typed is ever hidden.
 */
export const getOptionalFields = (draft, { isExpanded, isManualEntry }) => {
  const isShown = (fields) => isExpanded || fields.some((field) => field in draft.typed);
  const secondIdentifier = SECOND_IDENTIFIERS[draft.identifierKind];
  const hasSecondIdentifier =
    isShown([secondIdentifier]) || getDraftValues(draft)[secondIdentifier];
  return {
    hasDescription: isManualEntry || isShown(DESCRIPTION_FIELDS),
    hasStatuses: draft.identifierKind !== 'lastSix' && isShown(STATUS_FIELDS),
    secondIdentifier: hasSecondIdentifier ? secondIdentifier : null,
  };
};
