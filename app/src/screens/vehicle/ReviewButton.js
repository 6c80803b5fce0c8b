import Button from '../../components/buttons/Button.js';
import { ROUTES } from '../../constants/routes.js';
import { useOpenSection } from '../../hooks/useOpenSection.js';

/** Opens the pending sign-offs and mileage corrections. */
const ReviewButton = ({ label }) => {
  const openSection = useOpenSection();

  return (
    <Button
      label={label}
      icon="verified"
      variant="dark"
      size="small"
      onPress={() => openSection(ROUTES.approvals, { tab: 'signoffs' })}
    />
  );
};

export default ReviewButton;
