import EmptyState from './EmptyState.js';

const NotAllowedState = (stateProps) => (
  <EmptyState icon="lock-outline" title="Not available for your role" {...stateProps} />
);

export default NotAllowedState;
