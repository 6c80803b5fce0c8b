import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import Button from '../buttons/Button.js';
import IconButton from '../buttons/IconButton.js';

/** An action for ScreenFrame: an icon in the red header, and a labelled button at a desk. */
const HeaderAction = ({ variant = 'outline', ...buttonProps }) => {
  const { isDesk } = useBreakpoint();

  return isDesk ? (
    <Button variant={variant} size="small" {...buttonProps} />
  ) : (
    <IconButton variant="onDark" {...buttonProps} />
  );
};

export default HeaderAction;
