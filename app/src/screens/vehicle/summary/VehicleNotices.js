import { formatMileage } from '@keyrail/domain/formatting';
import { findPendingApproval, isLive } from '@keyrail/domain/vehicle';
import { useNavigation } from '@react-navigation/native';

import Button from '../../../components/buttons/Button.js';
import Notice from '../../../components/feedback/Notice.js';
import { ROUTES } from '../../../constants/routes.js';
import { useMemberNames, usePermission } from '../../../hooks/useTeam.js';
import ReviewButton from '../ReviewButton.js';
import ArchivedNotice from './ArchivedNotice.js';

const RefusedChangeNotice = () => {
  const navigation = useNavigation();

  return (
    <Notice
      type="error"
      title="A change to this car wasn’t accepted"
      message="It’s kept on this device until you fix or discard it."
    >
      <Button
        label="See what to fix"
        variant="outline"
        size="small"
        onPress={() => navigation.navigate(ROUTES.unsent)}
      />
    </Notice>
  );
};

const MileageCorrectionNotice = ({ vehicle, correction }) => {
  const getMemberName = useMemberNames();
  const { isAllowed: canDecide } = usePermission('decideSignoff');
  const change = `from ${formatMileage(vehicle.mileage)} to ${formatMileage(correction.mileage)}`;

  return (
    <Notice
      icon="speed"
      title="Mileage correction waiting for a manager"
      message={`${getMemberName(correction.requestedBy)} asked to lower it ${change}.`}
    >
      {canDecide && <ReviewButton label="Review correction" />}
    </Notice>
  );
};

const VehicleNotices = ({ vehicle }) => {
  const correction = findPendingApproval(vehicle, 'mileage_correction');

  return (
    <>
      {vehicle.syncState === 'refused' && <RefusedChangeNotice />}
      {!isLive(vehicle) && <ArchivedNotice vehicle={vehicle} />}
      {correction && <MileageCorrectionNotice vehicle={vehicle} correction={correction} />}
    </>
  );
};

export default VehicleNotices;
