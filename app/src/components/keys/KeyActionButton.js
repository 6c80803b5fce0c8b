import Button from '../buttons/Button.js';

const LABELS = { in: 'Take key', mine: 'Return key', out: 'Take over' };

/** The one-tap action for a key with the given useKeyStatus `status`. */
const KeyActionButton = ({ vehicle, status, keyActions }) => (
  <Button
    label={LABELS[status]}
    variant={status === 'out' ? 'outline' : 'dark'}
    size="small"
    onPress={() =>
      status === 'mine' ? keyActions.returnKey(vehicle) : keyActions.takeKey(vehicle)
    }
  />
);

export default KeyActionButton;
