import { formatMileage, joinCaption } from '@keyrail/domain/formatting';
import { FIELD_LABELS } from '@keyrail/domain/labels';
import { formatRelativeTime } from '@keyrail/domain/time';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { useRegistryRefresh } from '../../hooks/useRegistryRefresh.js';
import { describeStatuses, getMotMileageWarning } from '../../utils/registryStatus.js';
import Text from '../base/Text.js';
import Button from '../buttons/Button.js';
import Badge from '../display/Badge.js';
import Card from '../display/Card.js';
import ListRow from '../display/ListRow.js';
import Notice from '../feedback/Notice.js';
import RecallNotice from './RecallNotice.js';

const describeLastCheck = ({ registryCheckedAt, motMileage }, now) =>
  joinCaption([
    motMileage !== null && `${formatMileage(motMileage)} at last MOT`,
    registryCheckedAt
      ? `Checked ${formatRelativeTime(registryCheckedAt, now)}`
      : 'Not checked with the vehicle register yet',
  ]);

/** Renders nothing for a vehicle that has no register data and cannot be looked up. */
const RegistryCard = ({ vehicle }) => {
  const now = useNow();
  const { canRefresh, isRefreshing, refresh } = useRegistryRefresh(vehicle);
  const statuses = describeStatuses(vehicle, now);
  const mileageWarning = getMotMileageWarning(vehicle.mileage, vehicle.motMileage);
  if (!canRefresh && statuses.length === 0 && !vehicle.registryCheckedAt) return null;

  const refreshButton = canRefresh && (
    <Button
      label="Refresh"
      icon="refresh"
      variant="text"
      size="small"
      busy={isRefreshing}
      onPress={refresh}
      style={styles.refreshButton}
    />
  );

  return (
    <Card title="Tax and MOT" accessory={refreshButton}>
      {vehicle.hasRecall && <RecallNotice />}
      {mileageWarning && <Notice type="warning" message={mileageWarning} />}
      {statuses.length > 0 && (
        <View>
          {statuses.map(({ field, dateText, ...badgeProps }) => (
            <ListRow
              key={field}
              title={FIELD_LABELS[field]}
              subtitle={dateText}
              trailing={<Badge {...badgeProps} />}
            />
          ))}
        </View>
      )}
      <Text variant="detail">{describeLastCheck(vehicle, now)}</Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  // The touch target extends into the card's padding.
  refreshButton: { margin: -SPACING.sm },
});

export default RegistryCard;
