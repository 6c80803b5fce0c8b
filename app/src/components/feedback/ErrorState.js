import Button from '../buttons/Button.js';
import EmptyState from './EmptyState.js';

const ErrorState = ({ title = 'That didn’t load', onRetry, children, ...stateProps }) => (
  <EmptyState icon="error-outline" tone="rose" title={title} {...stateProps}>
    {onRetry && (
      <Button label="Try again" icon="refresh" variant="dark" onPress={() => onRetry()} />
    )}
    {children}
  </EmptyState>
);

export default ErrorState;
