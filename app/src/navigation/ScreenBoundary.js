import { useIsFocused } from '@react-navigation/native';

import GoToStockButton from '../components/buttons/GoToStockButton.js';
import ErrorBoundary from '../components/feedback/ErrorBoundary.js';
import NotAllowedState from '../components/feedback/NotAllowedState.js';
import ScreenFrame from '../components/layout/ScreenFrame.js';
import { ScreenFocusContext } from '../context/ScreenFocusContext.js';
import { useServices } from '../context/SyncProvider.js';
import { useDocumentTitle } from '../hooks/useDocumentTitle.js';
import { usePermission } from '../hooks/useTeam.js';
import ChunkBoundary from './chunks/ChunkBoundary.js';
import { findScreen } from './screens.js';

/** Gives a workspace screen its document title and its not-allowed, loading and crash states. */
const ScreenBoundary = ({ route, leading, children }) => {
  const { title, chunk, permission = 'viewStock' } = findScreen(route.name);
  const { isAllowed, denialReason } = usePermission(permission);
  const { reportError } = useServices();
  const isFocused = useIsFocused();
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
      <ChunkBoundary chunk={chunk} renderFrame={renderFrame}>
        <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>
      </ChunkBoundary>
    </ErrorBoundary>
  );
};

export default ScreenBoundary;
