import { findTask, isTaskFinished } from '@keyrail/domain/tasks';
import { capitalizeText } from '@keyrail/domain/text';
import { formatRelativeDay, formatUkDateTime } from '@keyrail/domain/time';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { set } from 'date-fns/set';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useNow } from '../../hooks/useNow.js';
import { formatPlateText } from '../../utils/plateText.js';
import Text from '../base/Text.js';
import Button from '../buttons/Button.js';
import Notice from '../feedback/Notice.js';
import Chip from '../inputs/Chip.js';
import ChipRow from '../inputs/ChipRow.js';
import DateTimeField from '../inputs/DateTimeField';
import SwitchRow from '../inputs/SwitchRow.js';
import Row from '../layout/Row.js';
import Sheet from '../overlays/Sheet.js';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const DEFAULT_TIME = { hours: 12, minutes: 0, seconds: 0, milliseconds: 0 };

const ReservationSheet = ({ vehicle, onClose }) => {
  const { submitCommand } = useCommands();
  const now = useNow();
  const [neededBy, setNeededBy] = useState(() =>
    vehicle.neededBy ? new Date(vehicle.neededBy) : set(addDays(now, 1), DEFAULT_TIME),
  );
  const [shouldReopenValet, setShouldReopenValet] = useState(false);
  const selectedDayOffset = differenceInCalendarDays(neededBy, now);

  const save = useAction(async (time) => {
    await submitCommand('editVehicle', vehicle.id, { neededBy: time });
    if (time && shouldReopenValet)
      await submitCommand('updateTask', vehicle.id, { taskType: 'valet', status: 'todo' });
    onClose();
  });

  return (
    <Sheet
      title={`Reserve ${formatPlateText(vehicle)}`}
      subtitle="When is it needed? Its tasks go to the top of everyone’s list."
      onClose={onClose}
      footer={
        <>
          <Button
            label={vehicle.neededBy ? 'Save' : 'Reserve'}
            busy={save.isBusy}
            onPress={() => save.run(neededBy.toISOString())}
          />
          {vehicle.neededBy && (
            <Button label="Remove reservation" variant="outline" onPress={() => save.run(null)} />
          )}
        </>
      }
    >
      <ChipRow label="Day">
        {DAY_OFFSETS.map((dayOffset) => (
          <Chip
            key={dayOffset}
            label={capitalizeText(formatRelativeDay(addDays(now, dayOffset), now))}
            selected={dayOffset === selectedDayOffset}
            onPress={() => setNeededBy(addDays(neededBy, dayOffset - selectedDayOffset))}
          />
        ))}
      </ChipRow>
      <Row>
        <DateTimeField
          label="Date"
          mode="date"
          value={neededBy}
          onChange={setNeededBy}
          style={styles.field}
        />
        <DateTimeField
          label="Time"
          mode="time"
          value={neededBy}
          onChange={setNeededBy}
          style={styles.field}
        />
      </Row>
      <Text variant="detail">{`Needed by ${formatUkDateTime(neededBy)}`}</Text>
      {neededBy < now && <Notice type="warning" message="That time has already passed." />}
      {isTaskFinished(findTask(vehicle, 'valet')) && (
        <SwitchRow
          icon="local-car-wash"
          title="Reopen Valet for the handover"
          subtitle={vehicle.signedOffAt && 'The car will need signing off again.'}
          value={shouldReopenValet}
          onValueChange={setShouldReopenValet}
        />
      )}
      {save.error && <Notice type="error" message={save.error.message} />}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
});

export default ReservationSheet;
