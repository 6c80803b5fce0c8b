import { LIMITS } from '@keyrail/domain/constants';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import Row from '../../components/layout/Row.js';
import PhotoGrid from '../../components/photos/PhotoGrid.js';
import { SPACING } from '../../constants/theme.js';
import { removeDraftPhoto } from '../../forms/checkInDraft.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';

const DraftPhotos = ({ checkIn: { draft, changeDraft, photoInput } }) => {
  const { isPhone } = useBreakpoint();

  return (
    <View style={styles.field}>
      <Row style={styles.labelRow}>
        <Text variant="label">Photos</Text>
        <Text variant="detail">
          {draft.photos.length} of {LIMITS.photosPerCheckIn}
        </Text>
      </Row>
      <PhotoGrid
        photos={draft.photos}
        photoInput={photoInput}
        columnCount={isPhone ? 4 : 6}
        onRemove={(photo) => changeDraft((currentDraft) => removeDraftPhoto(currentDraft, photo))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  labelRow: { justifyContent: 'space-between' },
});

export default DraftPhotos;
