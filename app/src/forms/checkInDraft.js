import { LIMITS } from '@keyrail/domain/constants';
import { getLastSix, IDENTIFIER_FIELDS } from '@keyrail/domain/identifiers';

import { filterFields, formatFormValues, isBlank, parseFieldValue } from './formValues.js';
import { clearStatusDates } from './registryFields.js';

/**
 * `typed` holds only what the user entered, and `lookup` (`{ query, fields }`) only what a register
 * returned. They are merged on reading, so neither can overwrite the other.
 */
const EMPTY_DRAFT = { identifierKind: 'vrm', typed: {}, lookup: null, photos: [] };

/** Adds the defaults to the stored draft, which is null or partial until the user types. */
export const completeDraft = (storedDraft) => ({ ...EMPTY_DRAFT, ...storedDraft });

/** `{ kind, identifier }`, with a null identifier while the typed one is blank or invalid. */
const getDraftQuery = ({ identifierKind, typed }) => ({
  kind: identifierKind,
  identifier: parseFieldValue(identifierKind, typed[identifierKind]),
});

export const isCurrentQuery = (draft, query) => {
  const { kind, identifier } = getDraftQuery(draft);
  return query?.kind === kind && query.identifier === identifier;
};

/** The looked-up vehicle fields, or null when the current identifier has not been looked up. */
export const getLookupFields = (draft) =>
  isCurrentQuery(draft, draft.lookup?.query) ? draft.lookup.fields : null;

export const getDraftValues = (draft) => ({
  ...formatFormValues(getLookupFields(draft) ?? {}),
  ...draft.typed,
});

export const setDraftValue = (draft, field, text) => ({
  ...draft,
  typed: { ...draft.typed, [field]: text },
});

/** Fills the blank fields. The response to a `query` that is no longer current is ignored. */
export const applyLookup = (draft, query, fields) => {
  if (!isCurrentQuery(draft, query)) return draft;
  const typed = filterFields(draft.typed, (text) => !isBlank(text));
  return { ...draft, typed, lookup: { query, fields } };
};

export const addDraftPhotos = (draft, photos) => {
  const freeSlotCount = Math.max(0, LIMITS.photosPerCheckIn - draft.photos.length);
  return { ...draft, photos: [...draft.photos, ...photos.slice(0, freeSlotCount)] };
};

export const removeDraftPhoto = (draft, { fileName }) => ({
  ...draft,
  photos: draft.photos.filter((photo) => photo.fileName !== fileName),
});

/** Keeps the photo of a plate or VIN label. It replaces an earlier one of the same `scanKind`. */
export const addScanPhoto = (draft, photo, scanKind) => {
  const photos = draft.photos.filter((otherPhoto) => otherPhoto.scanKind !== scanKind);
  return addDraftPhotos({ ...draft, photos }, [{ ...photo, isIdentifier: true, scanKind }]);
};

/** The distinct texts for the identifier input from OCR `readings`, best first. */
export const formatReadings = (kind, readings) => {
  const identifiers = kind === 'lastSix' ? readings.map(getLastSix) : readings;
  return [...new Set(identifiers)].map((text) => formatFormValues({ [kind]: text })[kind]);
};

export const isDraftEmpty = ({ typed, photos }) =>
  photos.length === 0 && Object.values(typed).every(isBlank);

/** True when discarding `draft` loses nothing except the identifier and its photo. */
export const hasOnlyIdentifier = ({ typed, photos }) =>
  isDraftEmpty({
    typed: filterFields(typed, (_text, field) => !IDENTIFIER_FIELDS.includes(field)),
    photos: photos.filter(({ isIdentifier }) => !isIdentifier),
  });

/** The input of the checkIn command. It omits the fields that the identifier kind hides. */
export const buildCheckInFields = (draft) => {
  if (draft.identifierKind === 'lastSix') {
    const { vrm, vin, taxStatus, motStatus, ...newCarFields } = draft.typed;
    return { ...newCarFields, isNew: true };
  }
  const { lastSix, ...usedCarFields } = draft.typed;
  return { ...getLookupFields(draft), ...clearStatusDates(usedCarFields) };
};
