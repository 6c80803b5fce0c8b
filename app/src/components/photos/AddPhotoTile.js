import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, RADII } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import Touchable from '../base/Touchable.js';

/** The props of the camera tile and the library tile for a result of usePhotoInput. */
export const listAddPhotoTiles = (photoInput) => {
  if (!photoInput || photoInput.isFull) return [];
  const { takePhoto, pickPhotos, isBusy } = photoInput;
  return [
    { label: 'Take photo', icon: 'add-a-photo', onPress: takePhoto, busy: isBusy },
    { label: 'Choose photos', icon: 'photo-library', onPress: pickPhotos, busy: isBusy },
  ];
};

const AddPhotoTile = ({ label, icon, busy, onPress, style }) => (
  <Touchable
    aria-label={label}
    aria-busy={busy}
    highlightColor={COLORS.surfaceMuted}
    onPress={onPress}
    style={[styles.tile, style]}
  >
    {busy ? <ActivityIndicator aria-hidden color={COLORS.textMuted} /> : <Icon name={icon} />}
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.outline,
    borderRadius: RADII.md,
  },
});

export default AddPhotoTile;
