import { formatCount, joinCaption } from '@keyrail/domain/formatting';
import { formatStockAge } from '@keyrail/domain/time';
import { isLive } from '@keyrail/domain/vehicle';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import Text from '../../../components/base/Text.js';
import Card from '../../../components/display/Card.js';
import Row from '../../../components/layout/Row.js';
import VehiclePhotos from '../../../components/photos/VehiclePhotos.js';
import SyncBadge from '../../../components/sync/SyncBadge.js';
import NumberPlate from '../../../components/vehicle/NumberPlate.js';
import StageBadge from '../../../components/vehicle/StageBadge.js';
import { SPACING } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { useIsOffline } from '../../../hooks/useSyncStatus.js';
import { formatVehicleCaption, formatVehicleName } from '../../../utils/vehicleCaption.js';
import KeyNumberControl from './KeyNumberControl.js';

const MIN_IDENTITY_WIDTH = 160;

/** The plate, the key and the photos. `photoLoad` is `{ isLoading, error }` of the photo list. */
const SummaryCard = ({ vehicle, photos, photoLoad, children }) => {
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const isOffline = useIsOffline();
  const age = isLive(vehicle) && formatStockAge(vehicle, now);
  const missingPhotoCount = Math.max(0, vehicle.photoCount - photos.length);

  return (
    <Card>
      <View style={styles.header}>
        <Row wrap style={styles.identityRow}>
          <View style={[styles.identity, { flexBasis: MIN_IDENTITY_WIDTH * fontScale }]}>
            <Row wrap>
              <NumberPlate vehicle={vehicle} size="large" />
              <StageBadge stage={vehicle.stage} />
            </Row>
            <Text variant="heading" headingLevel={2}>
              {formatVehicleName(vehicle)}
            </Text>
          </View>
          {isLive(vehicle) && <KeyNumberControl vehicle={vehicle} />}
        </Row>
        <Row wrap>
          <Text variant="detail">{joinCaption([formatVehicleCaption(vehicle), age])}</Text>
          <SyncBadge vehicle={vehicle} />
        </Row>
      </View>
      {(isLive(vehicle) || vehicle.photoCount > 0) && (
        <VehiclePhotos
          vehicle={vehicle}
          photos={photos}
          placeholderCount={photoLoad.isLoading ? missingPhotoCount : 0}
          label="Gallery"
        />
      )}
      {photoLoad.error && missingPhotoCount > 0 && (
        <Text variant="detail">
          {formatCount(missingPhotoCount, 'photo')}{' '}
          {isOffline ? 'will load when you’re back online.' : 'didn’t load.'}
        </Text>
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  identityRow: { alignItems: 'flex-start' },
  identity: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});

export default SummaryCard;
