import { formatNumber } from '@keyrail/domain/formatting';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import Badge from '../../components/display/Badge.js';
import SectionHeading from '../../components/display/SectionHeading.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import PageList from '../../components/layout/PageList.js';
import Row from '../../components/layout/Row.js';
import { SPACING } from '../../constants/theme.js';
import CabinetTag from './CabinetTag.js';
import KeySheet from './KeySheet.js';

const MIN_TAG_WIDTH = 92;
const TAG_WIDTH_PER_CHARACTER = 13;
const KEY_COLLATOR = new Intl.Collator('en-GB', { numeric: true });

const listByKeyNumber = (vehicles) =>
  vehicles
    .filter(({ keyNumber }) => keyNumber !== null)
    .sort((first, second) => KEY_COLLATOR.compare(first.keyNumber, second.keyNumber));

/** Wide enough for the longest key number, so that none is cut short. */
const getTagWidth = (vehicles) =>
  vehicles.reduce(
    (width, { keyNumber }) => Math.max(width, keyNumber.length * TAG_WIDTH_PER_CHARACTER),
    MIN_TAG_WIDTH,
  );

const KeyCabinet = ({ vehicles, keyActions }) => {
  const { fontScale } = useWindowDimensions();
  const [cabinetWidth, setCabinetWidth] = useState(4 * MIN_TAG_WIDTH);
  const [selectedId, setSelectedId] = useState(null);
  const keyedVehicles = useMemo(() => listByKeyNumber(vehicles), [vehicles]);
  const outCount = keyedVehicles.filter(({ keyHolderId }) => keyHolderId !== null).length;
  const selectedVehicle = keyedVehicles.find(({ id }) => id === selectedId);
  const tagWidth = getTagWidth(keyedVehicles) * fontScale;
  const columnCount = Math.max(2, Math.floor(cabinetWidth / tagWidth));

  const renderTag = useCallback(
    ({ item }) => <CabinetTag vehicle={item} onSelect={setSelectedId} />,
    [],
  );

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A screen that another one covers has no width.
    if (layout.width > 0) setCabinetWidth(layout.width);
  };

  const header = (
    <Row wrap style={styles.header}>
      <SectionHeading title="Cabinet" style={styles.fill} />
      <Badge label={`${formatNumber(keyedVehicles.length - outCount)} in`} tone="charcoal" />
      <Badge label={`${formatNumber(outCount)} out`} tone="amber" />
    </Row>
  );

  return (
    <View onLayout={handleLayout} style={styles.fill}>
      <PageList
        data={keyedVehicles}
        numColumns={columnCount}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="vpn-key"
            title="The cabinet is empty"
            message="Give a car a key number and its tag hangs here."
          />
        }
        renderItem={renderTag}
      />
      {selectedVehicle && (
        <KeySheet
          vehicle={selectedVehicle}
          keyActions={keyActions}
          onClose={() => setSelectedId(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
});

export default KeyCabinet;
