import Button from '../../../components/buttons/Button.js';
import Row from '../../../components/layout/Row.js';
import RoleLimitNote from './RoleLimitNote.js';
import { useVehicleActions } from './useVehicleActions.js';

const ActionBar = ({ vehicle }) => {
  const { actions, dialogs } = useVehicleActions(vehicle);

  return (
    <>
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
      </Row>
      <RoleLimitNote permission="moveStage" />
      {dialogs}
    </>
  );
};

export default ActionBar;
