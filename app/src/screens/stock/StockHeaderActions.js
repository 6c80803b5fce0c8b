import HeaderAction from '../../components/layout/HeaderAction.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import CheckInButton from './CheckInButton.js';
import { useSpreadsheetActions } from './useSpreadsheetActions.js';

const StockHeaderActions = ({ onExport }) => {
  const { isDesk } = useBreakpoint();
  const actions = useSpreadsheetActions(onExport);

  return (
    <>
      {actions.map((action) => (
        <HeaderAction key={action.label} {...action} />
      ))}
      {isDesk && <CheckInButton />}
    </>
  );
};

export default StockHeaderActions;
