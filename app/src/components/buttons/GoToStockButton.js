import { ROUTES } from '../../constants/routes.js';
import { useOpenSection } from '../../hooks/useOpenSection.js';
import Button from './Button.js';

const GoToStockButton = () => {
  const openSection = useOpenSection();
  return <Button label="Go to stock" variant="dark" onPress={() => openSection(ROUTES.stock)} />;
};

export default GoToStockButton;
