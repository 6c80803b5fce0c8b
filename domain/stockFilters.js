import { STAGE_LABELS } from './labels.js';
import { isLive, isMissingKey, isPrepComplete } from './vehicle.js';

const createStageFilter = (stage) => ({
  label: STAGE_LABELS[stage],
  isMatch: (vehicle) => vehicle.stage === stage,
});

/** The board's filter chips in display order. Exports take the same keys. */
export const STOCK_FILTERS = {
  all: { label: 'In stock', isMatch: isLive },
  no_key: { label: 'No key', isMatch: isMissingKey },
  prep_incomplete: {
    label: 'Prep incomplete',
    isMatch: (vehicle) => isLive(vehicle) && !isPrepComplete(vehicle),
  },
  arrived: createStageFilter('arrived'),
  in_prep: createStageFilter('in_prep'),
  ready: createStageFilter('ready'),
  sold: createStageFilter('sold'),
};
