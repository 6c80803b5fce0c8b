import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import Touchable from '../../components/base/Touchable.js';
import { describeKey, getFirstName } from '../../components/vehicle/KeyTag.js';
import { COLORS, RADII, SPACING, TONES } from '../../constants/theme.js';
import { useMemberNames } from '../../hooks/useTeam.js';
import { formatPlateText } from '../../utils/plateText.js';

const MAX_LARGE_KEY_LENGTH = 4;

/** A dark tag while the key is in, and an amber outline with its holder's name while it is out. */
const CabinetTag = ({ vehicle, onSelect }) => {
  const getMemberName = useMemberNames();
  const { keyNumber, keyHolderId } = vehicle;
  const holderName = keyHolderId && getMemberName(keyHolderId);
  const { fill, text } = holderName ? TONES.amber : TONES.charcoal;

  return (
    <Touchable
      aria-label={`${describeKey(keyNumber, holderName)}, ${formatPlateText(vehicle)}`}
      highlightColor={holderName ? fill : COLORS.slate}
      onPress={() => onSelect(vehicle.id)}
      style={[styles.tag, { backgroundColor: fill }, holderName && styles.outTag]}
    >
      <View style={styles.ringHole} />
      <Text
        variant={keyNumber.length > MAX_LARGE_KEY_LENGTH ? 'captionStrong' : 'title'}
        color={text}
        numberOfLines={1}
      >
        {keyNumber}
      </Text>
      <Text variant="caption" color={text} numberOfLines={1}>
        {holderName ? getFirstName(holderName) : formatPlateText(vehicle)}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 80,
    margin: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.charcoal,
    borderRadius: RADII.lg,
  },
  outTag: { borderStyle: 'dashed', borderColor: COLORS.warning },
  ringHole: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.page,
  },
});

export default memo(CabinetTag);
