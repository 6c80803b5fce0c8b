import { formatMakeAndModel } from '@keyrail/domain/formatting';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import Touchable from '../../components/base/Touchable.js';
import Row from '../../components/layout/Row.js';
import NumberPlate from '../../components/vehicle/NumberPlate.js';
import PrepProgress from '../../components/vehicle/PrepProgress.js';
import VehicleKeyTag from '../../components/vehicle/VehicleKeyTag.js';
import { COLORS, SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { useOpenVehicle } from '../../hooks/useOpenVehicle.js';

/** One line of columns at a desk, and stacked lines below that width. */
const UrgentVehicleRow = ({ vehicle, reason, detail }) => {
  const { isDesk } = useBreakpoint();
  const openVehicle = useOpenVehicle();

  const explanation = (
    <>
      <Text variant="detail" color={COLORS.text} style={isDesk && styles.column}>
        {reason}
      </Text>
      <Text variant="detail" style={isDesk && styles.wideColumn}>
        {detail}
      </Text>
    </>
  );

  return (
    <Touchable onPress={() => openVehicle(vehicle.id)} style={styles.row}>
      <Row>
        <NumberPlate vehicle={vehicle} style={isDesk && styles.fixedColumn} />
        <Text variant="label" color={COLORS.text} numberOfLines={1} style={styles.column}>
          {formatMakeAndModel(vehicle)}
        </Text>
        {isDesk && explanation}
        {isDesk && <PrepProgress prepDone={vehicle.prepDone} style={styles.fixedColumn} />}
        <View style={[styles.keyColumn, isDesk && styles.fixedColumn]}>
          <VehicleKeyTag vehicle={vehicle} />
        </View>
      </Row>
      {!isDesk && <View>{explanation}</View>}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    paddingVertical: SPACING.gutter,
    borderTopWidth: 1,
    borderColor: COLORS.surfaceMuted,
  },
  column: { flex: 1 },
  wideColumn: { flex: 1.7 },
  fixedColumn: { flexGrow: 0, width: 132 },
  keyColumn: { alignItems: 'flex-end', maxWidth: '36%' },
});

export default UrgentVehicleRow;
