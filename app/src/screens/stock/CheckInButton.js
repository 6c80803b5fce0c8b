import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import Button from '../../components/buttons/Button.js';
import FloatingButton from '../../components/buttons/FloatingButton.js';
import { ROUTES } from '../../constants/routes.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { usePermission } from '../../hooks/useTeam.js';

/** A header button at a desk, and a floating one below that width. */
const CheckInButton = () => {
  const navigation = useNavigation();
  const { isDesk } = useBreakpoint();
  const { isAllowed } = usePermission('checkIn');
  if (!isAllowed) return null;

  const buttonProps = { label: '+ Check in', onPress: () => navigation.navigate(ROUTES.checkIn) };
  return isDesk ? <Button size="small" {...buttonProps} /> : <FloatingButton {...buttonProps} />;
};

export default memo(CheckInButton);
