import HeaderAction from '../../components/layout/HeaderAction.js';
import CheckInButton from './CheckInButton.js';
import { useSpreadsheetActions } from './useSpreadsheetActions.js';

const StockHeaderActions = ({ onExport }) => {
  const actions = useSpreadsheetActions(onExport);

  return (
    <>
      {actions.map((action) => (
        <HeaderAction key={action.label} {...action} />
      ))}
      <CheckInButton />
    </>
  );
};

export default StockHeaderActions;
