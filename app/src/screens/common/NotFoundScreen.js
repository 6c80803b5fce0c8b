import GoToStockButton from '../../components/buttons/GoToStockButton.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';

const NotFoundScreen = () => (
  <ScreenFrame title="Page not found">
    <EmptyState
      icon="wrong-location"
      title="There’s nothing at this address"
      message="The link may be mistyped or out of date."
    >
      <GoToStockButton />
    </EmptyState>
  </ScreenFrame>
);

export default NotFoundScreen;
