import Button from '../../../components/buttons/Button.js';
import Row from '../../../components/layout/Row.js';
import { useVehicleActions } from './useVehicleActions.js';

/** RoleLimitNote, below the bar, says once why its buttons are disabled. */
const ActionBar = ({ vehicle }) => {
  const { actions, dialogs } = useVehicleActions(vehicle);

  return (
    <Row wrap>
      {actions.map(({ disabledReason, ...buttonProps }) => (
        <Button
          key={buttonProps.label}
          variant="outline"
          size="small"
          disabled={disabledReason !== null}
          {...buttonProps}
        />
      ))}
      {dialogs}
    </Row>
  );
};

export default ActionBar;
