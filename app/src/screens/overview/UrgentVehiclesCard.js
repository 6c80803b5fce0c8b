import { formatCount } from '@keyrail/domain/formatting';
import { listUrgentVehicles } from '@keyrail/domain/overview/urgentVehicles';
import { useState } from 'react';
import { View } from 'react-native';

import Text from '../../components/base/Text.js';
import Button from '../../components/buttons/Button.js';
import Card from '../../components/display/Card.js';
import Notice from '../../components/feedback/Notice.js';
import UrgentVehicleRow from './UrgentVehicleRow.js';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

const UrgentVehiclesCard = ({ overview: { vehicles, targetDays, now } }) => {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const entries = listUrgentVehicles(vehicles, { targetDays, now });

  return (
    <Card
      title="Needs a push today"
      accessory={
        entries.length > 0 && <Text variant="caption">{formatCount(entries.length, 'car')}</Text>
      }
    >
      {entries.length === 0 ? (
        <Notice type="success" message="Nothing is late, held up or missing its key." />
      ) : (
        <View>
          {entries.slice(0, rowCount).map(({ vehicle, reason, detail }) => (
            <UrgentVehicleRow
              key={vehicle.id}
              vehicle={vehicle}
              reason={reason}
              detail={detail}
              now={now}
            />
          ))}
        </View>
      )}
      {entries.length > rowCount && (
        <Button
          label="Show more"
          variant="text"
          size="small"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
};

export default UrgentVehiclesCard;
