import { formatMileage } from '@keyrail/domain/formatting';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/base/Icon.js';
import Text from '../../components/base/Text.js';
import ListRow from '../../components/display/ListRow.js';
import Notice from '../../components/feedback/Notice.js';
import Row from '../../components/layout/Row.js';
import { COLORS, RADII, SPACING } from '../../constants/theme.js';
import { isBelowMotMileage } from '../../utils/registryStatus.js';
import DecisionCard from './DecisionCard.js';
import VehicleLink from './VehicleLink.js';

const MileageFigure = ({ label, mileage }) => (
  <View accessible style={styles.figure}>
    <Text variant="caption" color={COLORS.textSecondary}>
      {label}
    </Text>
    <Text variant="subheading" maxFontSizeMultiplier={1.4}>
      {formatMileage(mileage)}
    </Text>
  </View>
);

const MileageCorrectionCard = ({ approval, onReject }) => {
  const { target: vehicle, mileage } = approval;
  const isBelowMot = isBelowMotMileage(mileage, vehicle.motMileage);

  return (
    <DecisionCard approval={approval} permission="decideSignoff" onReject={onReject}>
      <VehicleLink vehicle={vehicle} />
      <ListRow
        icon="speed"
        tone="amber"
        title="Mileage correction"
        subtitle={`${formatMileage(vehicle.mileage - mileage)} lower`}
      />
      <Row gap={SPACING.xs}>
        <MileageFigure label="Recorded" mileage={vehicle.mileage} />
        <Icon name="arrow-forward" color={COLORS.textMuted} />
        <MileageFigure label="Change to" mileage={mileage} />
      </Row>
      {isBelowMot && (
        <Notice
          type="warning"
          message={`That is below the ${formatMileage(vehicle.motMileage)} recorded at its last MOT.`}
        />
      )}
    </DecisionCard>
  );
};

const styles = StyleSheet.create({
  figure: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.gutter,
    borderRadius: RADII.control,
    backgroundColor: COLORS.surfaceMuted,
  },
});

export default MileageCorrectionCard;
