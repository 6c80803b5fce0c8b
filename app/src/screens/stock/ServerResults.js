import Notice from '../../components/feedback/Notice.js';
import VehicleRow from '../../components/vehicle/VehicleRow.js';
import { useNow } from '../../hooks/useNow.js';
import { useIsOffline } from '../../hooks/useSyncStatus.js';
import { ARCHIVED_FILTER } from './boardFilter.js';
import HistoryResultRow from './HistoryResultRow.js';
import ServerResultSection from './ServerResultSection.js';

const MIN_ARCHIVE_QUERY_LENGTH = 2;
const MIN_HISTORY_QUERY_LENGTH = 3;

/** Archived vehicles and history events that match `query`, listed below the local results. */
const ServerResults = ({ query, filter, selectedVehicleId, onOpen }) => {
  const now = useNow();
  const isOffline = useIsOffline();
  const isArchiveFilter = filter === ARCHIVED_FILTER;
  if (!isArchiveFilter && query.length < MIN_ARCHIVE_QUERY_LENGTH) return null;
  if (isOffline) {
    return (
      <Notice
        type="neutral"
        icon="cloud-off"
        message="Archived cars and history need a connection."
      />
    );
  }

  return (
    <>
      <ServerResultSection
        title="Archived cars"
        url="/vehicles"
        params={{ q: query, stage: 'archived' }}
        listName="vehicles"
        emptyMessage={isArchiveFilter ? 'No archived cars found.' : null}
        renderItem={(vehicle) => (
          <VehicleRow
            key={vehicle.id}
            vehicle={vehicle}
            now={now}
            highlighted={vehicle.id === selectedVehicleId}
            onOpen={onOpen}
          />
        )}
      />
      {query.length >= MIN_HISTORY_QUERY_LENGTH && (
        <ServerResultSection
          title="In history"
          url="/history"
          params={{ q: query }}
          listName="events"
          renderItem={(event) => (
            <HistoryResultRow
              key={event.id}
              event={event}
              query={query}
              now={now}
              onOpen={onOpen}
            />
          )}
        />
      )}
    </>
  );
};

export default ServerResults;
