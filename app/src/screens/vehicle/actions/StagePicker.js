import { STAGES } from '@keyrail/domain/constants';
import { STAGE_LABELS } from '@keyrail/domain/labels';

import OptionPicker from '../../../components/overlays/OptionPicker.js';
import { STAGE_TONES } from '../../../constants/appearance.js';
import { formatPlateText } from '../../../utils/plateText.js';

/** An automatic stage follows the tasks and the sign-off, so it cannot be chosen. */
const STAGE_OPTIONS = {
  arrived: { icon: 'login', subtitle: 'Until the first task starts', isAutomatic: true },
  in_prep: { icon: 'build', subtitle: 'Set when a task starts or is reopened', isAutomatic: true },
  ready: { icon: 'verified', subtitle: 'Set when a manager approves sign-off', isAutomatic: true },
  sold: { icon: 'sell', subtitle: 'Still on site, with its key and tasks' },
  archived: { icon: 'archive', subtitle: 'Handed over, or gone' },
};

const buildOption = (stage, currentStage) => {
  const { isAutomatic, ...rowProps } = STAGE_OPTIONS[stage];
  return {
    ...rowProps,
    value: stage,
    label: STAGE_LABELS[stage],
    tone: STAGE_TONES[stage],
    disabled: isAutomatic && stage !== currentStage,
  };
};

const StagePicker = ({ vehicle, ...pickerProps }) => (
  <OptionPicker
    title="Move stage"
    subtitle={formatPlateText(vehicle)}
    options={STAGES.map((stage) => buildOption(stage, vehicle.stage))}
    value={vehicle.stage}
    {...pickerProps}
  />
);

export default StagePicker;
