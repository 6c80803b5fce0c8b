import { useDrawerStatus } from '@react-navigation/drawer';
import { useIsFocused } from '@react-navigation/native';

import { useBreakpoint } from '../hooks/useBreakpoint.js';
import RetainedView from './RetainedView.js';
import ScreenBoundary from './ScreenBoundary.js';

const DrawerScreenLayout = ({ route, children }) => {
  const isFocused = useIsFocused();
  const { isDesk } = useBreakpoint();
  const isCoveredByDrawer = useDrawerStatus() === 'open' && !isDesk;

  return (
    <RetainedView visible={isFocused} inert={isCoveredByDrawer}>
      <ScreenBoundary route={route} leading="menu">
        {children}
      </ScreenBoundary>
    </RetainedView>
  );
};

export default DrawerScreenLayout;
