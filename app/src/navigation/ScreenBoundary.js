import { Suspense } from 'react';

import GoToStockButton from '../components/buttons/GoToStockButton.js';
import ErrorBoundary from '../components/feedback/ErrorBoundary.js';
import LoadingState from '../components/feedback/LoadingState.js';
import NotAllowedState from '../components/feedback/NotAllowedState.js';
import ScreenFrame from '../components/layout/ScreenFrame.js';
import { useServices } from '../context/SyncProvider.js';
import { useDocumentTitle } from '../hooks/useDocumentTitle.js';
import { usePermission } from '../hooks/useTeam.js';
import { findScreen } from './screens.js';

/** Gives a workspace screen its document title and its not-allowed, loading and crash states. */
const ScreenBoundary = ({ route, leading, children }) => {
  const { title, permission = 'viewStock' } = findScreen(route.name);
  const { isAllowed, denialReason } = usePermission(permission);
  const { reportError } = useServices();
  useDocumentTitle(title, route.params?.vehicleId);

  const renderFrame = (content) => (
    <ScreenFrame title={title} leading={leading}>
      {content}
    </ScreenFrame>
  );

  if (!isAllowed) {
    return renderFrame(
      <NotAllowedState message={denialReason}>
        <GoToStockButton />
      </NotAllowedState>,
    );
  }

  return (
    <ErrorBoundary onError={reportError} renderFrame={renderFrame}>
      <Suspense fallback={renderFrame(<LoadingState />)}>{children}</Suspense>
    </ErrorBoundary>
  );
};

export default ScreenBoundary;
