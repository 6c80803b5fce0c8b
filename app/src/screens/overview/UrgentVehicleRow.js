import { getDeadlineStatus } from '@keyrail/domain/deadlines';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import Touchable from '../../components/base/Touchable.js';
import Row from '../../components/layout/Row.js';
import NumberPlate from '../../components/vehicle/NumberPlate.js';
import PlateAndKey from '../../components/vehicle/PlateAndKey.js';
import PrepProgress from '../../components/vehicle/PrepProgress.js';
import VehicleKeyTag from '../../components/vehicle/VehicleKeyTag.js';
import { COLORS, SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { useOpenVehicle } from '../../hooks/useOpenVehicle.js';
import { formatVehicleName } from '../../utils/vehicleCaption.js';

const DEADLINE_COLORS = { missed: COLORS.error, soon: COLORS.warning };

/** Stacked lines on a phone, and one line of columns on wider screens. */
const UrgentVehicleRow = ({ vehicle, reason, detail, now }) => {
  const { isPhone, isDesk } = useBreakpoint();
  const openVehicle = useOpenVehicle();
  const deadlineColor = DEADLINE_COLORS[getDeadlineStatus(vehicle, now)];

  const explanation = (
    <>
      <Text
        variant="label"
        color={COLORS.text}
        numberOfLines={1}
        style={!isPhone && styles.nameColumn}
      >
        {formatVehicleName(vehicle)}
      </Text>
      <Text
        variant={deadlineColor ? 'label' : 'detail'}
        color={deadlineColor ?? COLORS.text}
        style={!isPhone && styles.reasonColumn}
      >
        {reason}
      </Text>
      <Text variant="detail" style={!isPhone && styles.detailColumn}>
        {detail}
      </Text>
    </>
  );

  return (
    <Touchable onPress={() => openVehicle(vehicle.id)} style={styles.row}>
      {isPhone ? (
        <>
          <PlateAndKey vehicle={vehicle} />
          <View>{explanation}</View>
        </>
      ) : (
        <Row>
          <NumberPlate vehicle={vehicle} style={styles.fixedColumn} />
          {explanation}
          {isDesk && <PrepProgress prepDone={vehicle.prepDone} style={styles.fixedColumn} />}
          <View style={[styles.keyColumn, styles.fixedColumn]}>
            <VehicleKeyTag vehicle={vehicle} />
          </View>
        </Row>
      )}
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
  nameColumn: { flex: 1 },
  reasonColumn: { flex: 1.2 },
  detailColumn: { flex: 1.6 },
  fixedColumn: { flexGrow: 0, width: 124 },
  keyColumn: { alignItems: 'flex-end' },
});

export default UrgentVehicleRow;
