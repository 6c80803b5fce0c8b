import { formatCount } from '@keyrail/domain/formatting';
import { getElapsedMs, MINUTE_MS } from '@keyrail/domain/time';

const MAX_PHOTO_GAP_MS = 30 * MINUTE_MS;
const PHOTO_EVENT_TYPES = ['photo_added', 'photo_removed'];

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
