import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SIZES, SPACING } from '../../constants/theme.js';
import Text from '../base/Text.js';
import IconButton from '../buttons/IconButton.js';
import Row from '../layout/Row.js';
import AppModal from '../overlays/AppModal.js';
import ToastHost from '../overlays/ToastHost.js';
import PhotoCaption from './PhotoCaption.js';
import { formatPhotoPosition, getPhotoKey } from './photoList.js';
import PhotoPager from './PhotoPager.js';
import RemovePhotoPrompt from './RemovePhotoPrompt.js';

/**
 * Shows `photos` full screen. `onRemove(photo)` adds the remove button, which is disabled for a
 * photo when `getRemovalDenialReason(photo)` returns a sentence.
 */
const PhotoViewer = ({ photos, initialIndex, onRemove, getRemovalDenialReason, onClose }) => {
  const insets = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [removalKey, setRemovalKey] = useState(null);
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];

  useEffect(() => {
    if (!photo) onClose();
  }, [photo, onClose]);
  if (!photo) return null;

  const denialReason = getRemovalDenialReason?.(photo) ?? null;
  const isConfirmingRemoval = removalKey === getPhotoKey(photo);
  const cancelRemoval = () => setRemovalKey(null);
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <AppModal
      aria-label="Photo viewer"
      onRequestClose={isConfirmingRemoval ? cancelRemoval : onClose}
    >
      <View onAccessibilityEscape={onClose} style={[styles.viewer, safeAreaStyle]}>
        <Row style={styles.header}>
          <IconButton icon="close" label="Close" variant="onDark" onPress={onClose} />
          <Text variant="section" color={COLORS.textOnDark} aria-live="polite" style={styles.fill}>
            {formatPhotoPosition(index, photos.length)}
          </Text>
          {onRemove && (
            <IconButton
              icon="delete-outline"
              label="Remove photo"
              variant="onDark"
              disabled={denialReason !== null}
              onPress={() => setRemovalKey(getPhotoKey(photo))}
            />
          )}
        </Row>
        {/* The key resets the pager's position after a photo is added or removed. */}
        <PhotoPager
          key={photos.length}
          photos={photos}
          index={index}
          onIndexChange={setSelectedIndex}
        />
        <View style={styles.footer}>
          {isConfirmingRemoval ? (
            <RemovePhotoPrompt onConfirm={() => onRemove(photo)} onCancel={cancelRemoval} />
          ) : (
            <PhotoCaption photo={photo} denialReason={denialReason} />
          )}
        </View>
      </View>
      <ToastHost />
    </AppModal>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.text },
  header: { minHeight: SIZES.header, paddingHorizontal: SPACING.sm },
  fill: { flex: 1 },
  footer: { justifyContent: 'center', minHeight: 88, padding: SPACING.gutter },
});

export default PhotoViewer;
