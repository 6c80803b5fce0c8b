import { useDrawerStatus } from '@react-navigation/drawer';

import { useBreakpoint } from '../hooks/useBreakpoint.js';
import Menu from './Menu.js';
import RetainedView from './RetainedView.js';

const DrawerContent = ({ state, navigation }) => {
  const { isDesk } = useBreakpoint();
  const isOpen = useDrawerStatus() === 'open';
  const activeRouteName = state.routes[state.index].name;

  const handleSelect = (routeName) => {
    if (routeName === activeRouteName) navigation.closeDrawer();
    else navigation.navigate(routeName);
  };

  return (
    <RetainedView visible={isDesk || isOpen}>
      <Menu activeRouteName={activeRouteName} onSelect={handleSelect} />
    </RetainedView>
  );
};

export default DrawerContent;
