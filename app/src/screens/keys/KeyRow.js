import { StyleSheet } from 'react-native';

import Text from '../../components/base/Text.js';
import Touchable from '../../components/base/Touchable.js';
import Button from '../../components/buttons/Button.js';
import Card from '../../components/display/Card.js';
import KeyActionButton from '../../components/keys/KeyActionButton.js';
import { useKeyStatus } from '../../components/keys/useKeyStatus.js';
import Row from '../../components/layout/Row.js';
import KeyTag from '../../components/vehicle/KeyTag.js';
import NumberPlate from '../../components/vehicle/NumberPlate.js';
import { COLORS, RADII, SPACING } from '../../constants/theme.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useOpenVehicle } from '../../hooks/useOpenVehicle.js';
import { formatPlateText } from '../../utils/plateText.js';
import { formatVehicleName } from '../../utils/vehicleCaption.js';

/** A vehicle whose key is out, or that has no key number. */
const KeyRow = ({ vehicle, keyActions, onAddKey }) => {
  const openVehicle = useOpenVehicle();
  const { status, title, detail } = useKeyStatus(vehicle);
  const isNarrow = useIsNarrow();
  const hasKey = vehicle.keyNumber !== null;

  return (
    <Card
      role="group"
      aria-label={formatPlateText(vehicle)}
      style={[styles.card, !isNarrow && styles.row]}
    >
      <Touchable
        onPress={() => openVehicle(vehicle.id)}
        style={[styles.summary, !isNarrow && styles.fill]}
      >
        <Row wrap style={styles.identity}>
          <KeyTag keyNumber={vehicle.keyNumber} />
          <NumberPlate vehicle={vehicle} />
        </Row>
        <Text variant="label" color={COLORS.text} numberOfLines={1}>
          {hasKey ? title : formatVehicleName(vehicle)}
        </Text>
        {detail && <Text variant="detail">{detail}</Text>}
      </Touchable>
      {hasKey ? (
        <KeyActionButton vehicle={vehicle} status={status} keyActions={keyActions} />
      ) : (
        <Button label="Add key" variant="outline" size="small" onPress={() => onAddKey(vehicle)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  card: { marginBottom: SPACING.sm, padding: SPACING.gutter },
  summary: { borderRadius: RADII.md },
  identity: { marginBottom: SPACING.xs },
});

export default KeyRow;
