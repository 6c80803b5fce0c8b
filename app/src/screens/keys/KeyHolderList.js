import { compareIsoTimes } from '@keyrail/domain/time';
import { isMissingKey } from '@keyrail/domain/vehicle';
import { useMemo, useState } from 'react';

import EmptyState from '../../components/feedback/EmptyState.js';
import SectionedList from '../../components/layout/SectionedList.js';
import { useCurrentMember } from '../../hooks/useTeam.js';
import KeyNumberSheet from '../../components/keys/KeyNumberSheet.js';
import KeyRow from './KeyRow.js';

const buildSections = (vehicles, memberId) => {
  const withKeyOut = vehicles
    .filter(({ keyHolderId }) => keyHolderId !== null)
    .sort((first, second) => compareIsoTimes(first.keyTakenAt, second.keyTakenAt));
  return [
    { title: 'My keys', items: withKeyOut.filter(({ keyHolderId }) => keyHolderId === memberId) },
    {
      title: 'With colleagues',
      items: withKeyOut.filter(({ keyHolderId }) => keyHolderId !== memberId),
    },
    { title: 'Cars with no key', items: vehicles.filter(isMissingKey) },
  ];
};

const KeyHolderList = ({ vehicles, keyActions }) => {
  const memberId = useCurrentMember()?.id;
  const [editedVehicle, setEditedVehicle] = useState(null);
  const sections = useMemo(() => buildSections(vehicles, memberId), [vehicles, memberId]);

  return (
    <>
      <SectionedList
        sections={sections}
        renderItem={(vehicle) => (
          <KeyRow vehicle={vehicle} keyActions={keyActions} onAddKey={setEditedVehicle} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="vpn-key"
            tone="green"
            title="No keys are out"
            message="Take one from the cabinet, or from its car’s page."
          />
        }
      />
      {editedVehicle && (
        <KeyNumberSheet vehicle={editedVehicle} onClose={() => setEditedVehicle(null)} />
      )}
    </>
  );
};

export default KeyHolderList;
