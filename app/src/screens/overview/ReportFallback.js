import EmptyState from '../../components/feedback/EmptyState.js';
import ErrorState from '../../components/feedback/ErrorState.js';
import LoadingState from '../../components/feedback/LoadingState.js';

/** Replaces a chart while the report is loading, has failed, or covers no vehicle. */
const ReportFallback = ({ overview: { report, reportError, retryReport, period } }) => {
  if (reportError)
    return (
      <ErrorState
        title="Prep times didn’t load"
        message={reportError.message}
        onRetry={retryReport}
      />
    );
  if (!report) return <LoadingState message="Loading prep times" />;

  return (
    <EmptyState
      icon="timer"
      title={`No sign-offs in the last ${period.label}`}
      message="A car counts once a manager signs off its prep. Cars imported as ready don’t count."
    />
  );
};

export default ReportFallback;
