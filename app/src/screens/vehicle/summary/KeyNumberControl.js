import { useState } from 'react';

import LargeKeyTag from '../../../components/vehicle/LargeKeyTag.js';
import KeyNumberSheet from '../../../components/keys/KeyNumberSheet.js';

const KeyNumberControl = ({ vehicle }) => {
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <LargeKeyTag keyNumber={vehicle.keyNumber} onPress={() => setIsEditing(true)} />
      {isEditing && <KeyNumberSheet vehicle={vehicle} onClose={() => setIsEditing(false)} />}
    </>
  );
};

export default KeyNumberControl;
