import { StyleSheet, View } from 'react-native';

import LoadingState from '../../components/feedback/LoadingState.js';
import { useKeyActions } from '../../components/keys/useKeyActions.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import TabBar from '../../components/layout/TabBar.js';
import { COLORS } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { useIsStockLoaded, useVehicles } from '../../hooks/useVehicles.js';
import KeyCabinet from './KeyCabinet.js';
import KeyHolderList from './KeyHolderList.js';

const TABS = [
  { value: 'holders', label: 'Who has what' },
  { value: 'cabinet', label: 'Cabinet' },
];

/** The two panes are tabs on a phone, and side by side on wider screens. */
const KeysScreen = ({ navigation, route }) => {
  const { isPhone } = useBreakpoint();
  const vehicles = useVehicles();
  const isStockLoaded = useIsStockLoaded();
  const keyActions = useKeyActions();
  const tab = route.params?.tab === 'cabinet' ? 'cabinet' : 'holders';

  return (
    <ScreenFrame title="Keys">
      {isPhone && (
        <TabBar
          label="Keys"
          options={TABS}
          value={tab}
          onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
        />
      )}
      {isStockLoaded ? (
        <View style={styles.panes}>
          {(!isPhone || tab === 'holders') && (
            <View style={isPhone ? styles.fill : styles.sidePane}>
              <KeyHolderList vehicles={vehicles} keyActions={keyActions} />
            </View>
          )}
          {(!isPhone || tab === 'cabinet') && (
            <KeyCabinet vehicles={vehicles} keyActions={keyActions} />
          )}
        </View>
      ) : (
        <LoadingState message="Loading keys" />
      )}
      {keyActions.dialog}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  sidePane: { width: 410, borderRightWidth: 1, borderColor: COLORS.border },
});

export default KeysScreen;
