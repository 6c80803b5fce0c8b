import { TASK_TYPES } from '@keyrail/domain/constants';
import { TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { View } from 'react-native';

import Text from '../base/Text.js';
import Chip from './Chip.js';
import ChipRow from './ChipRow.js';

/** Chooses any number of the four task types. `value` is an array of them. */
const TaskTypesField = ({ label, hint, value, onChange }) => {
  const toggleType = (taskType) =>
    onChange(
      value.includes(taskType)
        ? value.filter((type) => type !== taskType)
        : TASK_TYPES.filter((type) => type === taskType || value.includes(type)),
    );

  return (
    <View>
      <Text variant="label">{label}</Text>
      <ChipRow label={label} overflow="wrap">
        {TASK_TYPES.map((taskType) => (
          <Chip
            key={taskType}
            label={TASK_TYPE_LABELS[taskType]}
            selected={value.includes(taskType)}
            onPress={() => toggleType(taskType)}
          />
        ))}
      </ChipRow>
      <Text variant="detail">{hint}</Text>
    </View>
  );
};

export default TaskTypesField;
