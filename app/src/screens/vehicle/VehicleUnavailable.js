import GoToStockButton from '../../components/buttons/GoToStockButton.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import ErrorState from '../../components/feedback/ErrorState.js';
import LoadingState from '../../components/feedback/LoadingState.js';

/** Shown while a vehicle that is not on the device loads, and when it fails to. */
const VehicleUnavailable = ({ error, onRetry }) => {
  if (!error) return <LoadingState message="Opening this car…" />;
  if (error.status !== 404) {
    return <ErrorState title="This car didn’t load" message={error.message} onRetry={onRetry} />;
  }

  return (
    <EmptyState
      icon="search-off"
      title="Car not found"
      message="The link may be incomplete, or for another dealership."
    >
      <GoToStockButton />
    </EmptyState>
  );
};

export default VehicleUnavailable;
