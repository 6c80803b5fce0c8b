import { StyleSheet } from 'react-native';

import { useMemberNames } from '../../hooks/useTeam.js';
import KeyTag from './KeyTag.js';

/** The key of `vehicle`, with the name of its holder while it is out. */
const VehicleKeyTag = ({ vehicle: { keyNumber, keyHolderId } }) => {
  const getMemberName = useMemberNames();

  return (
    <KeyTag
      keyNumber={keyNumber}
      holderName={keyHolderId && getMemberName(keyHolderId)}
      style={styles.tag}
    />
  );
};

const styles = StyleSheet.create({
  tag: { flexShrink: 1 },
});

export default VehicleKeyTag;
