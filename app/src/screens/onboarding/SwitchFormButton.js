import { useNavigation } from '@react-navigation/native';

import Button from '../../components/buttons/Button.js';

/** Replaces the current screen, since after a reload there is no Welcome screen to go back to. */
const SwitchFormButton = ({ label, routeName }) => {
  const navigation = useNavigation();

  return (
    <Button
      label={label}
      variant="outline"
      size="small"
      onPress={() => navigation.replace(routeName)}
    />
  );
};

export default SwitchFormButton;
