import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../../components/base/Text.js';
import Button from '../../../components/buttons/Button.js';
import Chip from '../../../components/inputs/Chip.js';
import ChipRow from '../../../components/inputs/ChipRow.js';
import { SPACING } from '../../../constants/theme.js';
import { useAction } from '../../../hooks/useAction.js';
import { useNow } from '../../../hooks/useNow.js';
import { showErrorToast } from '../../../utils/toast.js';
import TimelineEntry from './TimelineEntry.js';
import {
  groupDetailEdits,
  groupPhotoEvents,
  isPhotoEvent,
  TIMELINE_FILTERS,
} from './timelineEvents.js';

const PAGE_SIZE = 20;
const MIN_FILTERABLE_EVENT_COUNT = 5;

/** Loads the next page while the last one ends in a run of photos, so that its count is whole. */
const useCompletePhotoRun = ({ events, hasOlderEvents, onLoadOlder }) => {
  const oldestEvent = events.at(-1);
  const boundaryEventId = hasOlderEvents && isPhotoEvent(oldestEvent) ? oldestEvent.id : null;
  // After a failure, "Show older" repeats the request and reports its error.
  const loadOlderPage = useEffectEvent(() => onLoadOlder().catch(() => {}));

  useEffect(() => {
    if (boundaryEventId !== null) loadOlderPage();
  }, [boundaryEventId]);
};

/** `events` is newest first, and not empty. */
const Timeline = ({ events, hasOlderEvents, onLoadOlder }) => {
  const now = useNow();
  const [selectedFilter, setSelectedFilter] = useState(TIMELINE_FILTERS[0]);
  const [entryLimit, setEntryLimit] = useState(PAGE_SIZE);
  useCompletePhotoRun({ events, hasOlderEvents, onLoadOlder });

  const entries = groupDetailEdits(groupPhotoEvents(events.filter(selectedFilter.matches)));
  const filters = TIMELINE_FILTERS.filter(
    (filter) => hasOlderEvents || filter === selectedFilter || events.some(filter.matches),
  );

  const showNextPage = async () => {
    const nextLimit = entryLimit + PAGE_SIZE;
    setEntryLimit(nextLimit);
    if (entries.length < nextLimit) await onLoadOlder();
  };
  const nextPage = useAction(showNextPage, { onError: showErrorToast });

  return (
    <>
      {events.length >= MIN_FILTERABLE_EVENT_COUNT && (
        <ChipRow label="History filters">
          {filters.map((filter) => (
            <Chip
              key={filter.label}
              label={filter.label}
              selected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ChipRow>
      )}
      {entries.length === 0 ? (
        <Text variant="detail">None in this car’s recent history.</Text>
      ) : (
        <View role="list" aria-label="History" style={styles.list}>
          {entries.slice(0, entryLimit).map((event) => (
            <TimelineEntry key={event.id} event={event} now={now} />
          ))}
        </View>
      )}
      {(hasOlderEvents || entries.length > entryLimit) && (
        <Button
          label="Show older"
          variant="outline"
          size="small"
          busy={nextPage.isBusy}
          onPress={nextPage.run}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.gutter },
});

export default Timeline;
