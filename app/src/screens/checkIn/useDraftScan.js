import { useRef, useState } from 'react';

import { addScanPhoto, formatReadings } from '../../forms/checkInDraft.js';
import { CHECK_IN_DESTINATION } from '../../hooks/usePhotoCapture.js';

/** Fills the identifier of `draft` from a photo. `readings` are the texts that OCR found, best first. */
export const useDraftScan = ({ draft, changeDraft, form, lookup, setIsCapturingScan }) => {
  const { identifierKind } = draft;
  const scanKind = identifierKind === 'vrm' ? 'plate' : 'vin';
  const [readings, setReadings] = useState([]);
  const typedAtCaptureRef = useRef(null);

  // A slow reading must not take the text or the focus from someone who has gone on typing.
  const hasTypedSinceCapture = (fields) =>
    fields.some((field) => draft.typed[field] !== typedAtCaptureRef.current[field]);

  const moveFocus = (field) => {
    if (!hasTypedSinceCapture(Object.keys(draft.typed))) form.focusField(field);
  };

  const chooseReading = (text) => {
    form.setValue(identifierKind, text);
    if (lookup.isSupported) lookup.startLookup(text);
  };

  const handlePhoto = (photo) => {
    typedAtCaptureRef.current = draft.typed;
    setReadings([]);
    changeDraft((currentDraft) => addScanPhoto(currentDraft, photo, scanKind));
  };

  const handleRead = (text, candidates) => {
    const texts = formatReadings(identifierKind, [text, ...candidates]);
    setReadings(texts);
    if (!hasTypedSinceCapture([identifierKind])) chooseReading(texts[0]);
    moveFocus('mileage');
  };

  return {
    readings,
    chooseReading,
    scanButtonProps: {
      kind: scanKind,
      destination: { ...CHECK_IN_DESTINATION, scanKind },
      onCapturingChange: setIsCapturingScan,
      onPhoto: handlePhoto,
      onRead: handleRead,
      onFailure: () => moveFocus(identifierKind),
    },
  };
};
