import { useEffect, useState } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Modal, Platform } from 'react-native';

import { runAfterModalDismissal } from '../../utils/modalDismissal.js';

let mountedCount = 0;

/** An edge-to-edge Modal that shows while it is mounted, after any modal that it replaces. */
const AppModal = (modalProps) => {
  const [isVisible, setIsVisible] = useState(() => Platform.OS !== 'ios' || mountedCount === 0);

  useEffect(() => {
    mountedCount += 1;
    return () => {
      mountedCount -= 1;
    };
  }, []);

  useEffect(() => {
    if (!isVisible) runAfterModalDismissal(() => setIsVisible(true));
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...modalProps}
    />
  );
};

export default AppModal;
