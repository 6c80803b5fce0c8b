import { formatCount } from '@keyrail/domain/formatting';
import { getElapsedMs, MINUTE_MS } from '@keyrail/domain/time';

const MAX_PHOTO_GAP_MS = 30 * MINUTE_MS;
const PHOTO_EVENT_TYPES = ['photo_added', 'photo_removed'];
const MIN_GROUPED_EDIT_COUNT = 3;
// The fields that a registry refresh can write. An edit of any other always has its own entry.
const DETAIL_FIELDS = [
  'make',
  'model',
  'colour',
  'year',
  'fuelType',
  'taxStatus',
  'taxDueDate',
  'motStatus',
  'motExpiryDate',
  'motMileage',
  'hasRecall',
];

const matchTypes = (eventTypes) => (event) => eventTypes.includes(event.type);

export const isPhotoEvent = matchTypes(PHOTO_EVENT_TYPES);

export const isMessageEvent = ({ type, details }) => type === 'comment' || details.field === 'note';

export const TIMELINE_FILTERS = [
  { label: 'All', matches: () => true },
  { label: 'Comments', matches: isMessageEvent },
  { label: 'Prep', matches: matchTypes(['task_changed', 'signoff', 'stage_changed']) },
  { label: 'Keys', matches: matchTypes(['key_set', 'key_holder_changed']) },
  { label: 'Edits', matches: matchTypes(['edited']) },
  { label: 'Photos', matches: isPhotoEvent },
];

const isSamePhotoRun = (newerEvent, olderEvent) =>
  isPhotoEvent(newerEvent) &&
  newerEvent.type === olderEvent.type &&
  newerEvent.summary === olderEvent.summary &&
  newerEvent.actorId === olderEvent.actorId &&
  Math.abs(getElapsedMs(olderEvent.at, newerEvent.at)) <= MAX_PHOTO_GAP_MS;

const mergeRun = (run) => {
  const [newestEvent] = run;
  if (run.length === 1) return newestEvent;
  return {
    ...newestEvent,
    summary: newestEvent.summary.replace(/^Photo/, formatCount(run.length, 'photo')),
    isUnsent: run.some(({ isUnsent }) => isUnsent),
  };
};

/** Merges each run of one person's photo events in `events` (newest first): "3 photos added". */
export const groupPhotoEvents = (events) => {
  const runs = [];
  for (const event of events) {
    const run = runs.at(-1);
    if (run && isSamePhotoRun(run.at(-1), event)) run.push(event);
    else runs.push([event]);
  }
  return runs.map(mergeRun);
};

const isDetailEdit = ({ type, details, isOvertaken }) =>
  type === 'edited' && !isOvertaken && DETAIL_FIELDS.includes(details.field);

const mergeEdits = (edits) => {
  const lines = edits.map(({ summary }) => summary).reverse();
  const title = `${formatCount(edits.length, 'detail')} updated`;
  return { ...edits[0], summary: [title, ...lines].join('\n') };
};

/** Merges the detail edits of each command in `events` (newest first): "7 details updated". */
export const groupDetailEdits = (events) => {
  const detailEdits = events.filter(isDetailEdit);
  return events.flatMap((event) => {
    if (!isDetailEdit(event)) return [event];
    const edits = detailEdits.filter(({ commandId }) => commandId === event.commandId);
    if (edits.length < MIN_GROUPED_EDIT_COUNT) return [event];
    return event === edits[0] ? [mergeEdits(edits)] : [];
  });
};
