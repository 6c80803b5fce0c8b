import { formatDeadline, getDeadlineStatus } from '@keyrail/domain/deadlines';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../../components/display/Card.js';
import ListRow from '../../../components/display/ListRow.js';
import KeyHolderControl from '../../../components/keys/KeyHolderControl.js';
import { useKeyActions } from '../../../components/keys/useKeyActions.js';
import ReservationSheet from '../../../components/reservation/ReservationSheet.js';
import LocationPicker from '../../../components/vehicle/LocationPicker.js';
import { DEADLINE_TONES } from '../../../constants/appearance.js';
import { SPACING } from '../../../constants/theme.js';
import { useCommands } from '../../../hooks/useCommands.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePermission } from '../../../hooks/useTeam.js';
import { showErrorToast } from '../../../utils/toast.js';

const UNKNOWN_LOCATION_OPTION = { value: null, label: 'No location', icon: 'help-outline' };

/** Who has the key, where the vehicle is, and when it is needed. */
const TrackingCard = ({ vehicle }) => {
  const { submitCommand } = useCommands();
  const { isAllowed: canEdit } = usePermission('editVehicle');
  const keyActions = useKeyActions();
  const now = useNow();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  return (
    <Card style={styles.card}>
      {vehicle.keyNumber !== null && <KeyHolderControl vehicle={vehicle} keyActions={keyActions} />}
      <ListRow
        icon="place"
        tone="grey"
        title={vehicle.location ?? UNKNOWN_LOCATION_OPTION.label}
        subtitle={canEdit ? 'Where it’s parked' : 'Set when you return the key'}
        disabled={!canEdit}
        onPress={() => setOpenSheetName('location')}
      />
      {(canEdit || vehicle.neededBy) && (
        <ListRow
          icon="event"
          tone={DEADLINE_TONES[getDeadlineStatus(vehicle, now)] ?? 'grey'}
          title={vehicle.neededBy ? formatDeadline(vehicle, now) : 'Not reserved'}
          subtitle={vehicle.neededBy ? 'Reserved' : 'Reserve it and say when it’s needed'}
          onPress={canEdit ? () => setOpenSheetName('reservation') : undefined}
        />
      )}
      {keyActions.dialog}
      {openSheetName === 'location' && (
        <LocationPicker
          vehicle={vehicle}
          title="Where is the car?"
          extraOptions={[UNKNOWN_LOCATION_OPTION]}
          onSelect={(location) =>
            submitCommand('editVehicle', vehicle.id, { location }).catch(showErrorToast)
          }
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'reservation' && (
        <ReservationSheet vehicle={vehicle} onClose={closeSheet} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm },
});

export default TrackingCard;
