import { formatCount, joinCaption } from '@keyrail/domain/formatting';
import { describeEvent } from '@keyrail/domain/history';
import { formatRelativeTime } from '@keyrail/domain/time';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme.js';
import { useSyncEngine } from '../../context/SyncProvider.js';
import { useMemberNames } from '../../hooks/useTeam.js';
import { isPhotoEntry } from '../../store/outboxEntry.js';
import Text from '../../components/base/Text.js';
import Card from '../../components/display/Card.js';
import Row from '../../components/layout/Row.js';
import NumberPlate from '../../components/vehicle/NumberPlate.js';

const describeEntry = ({ events }, getMemberName) => {
  const descriptions = events
    .map((event) => describeEvent(event, getMemberName))
    .map(({ title, body }) => (body ? `${title}: ${body}` : title));
  return joinCaption(descriptions) || 'Details saved';
};

/** One vehicle's unsent `entries`: a line for each change, and a count of the photos. */
const UnsentGroup = ({ entries, children }) => {
  const { getServerTime } = useSyncEngine();
  const getMemberName = useMemberNames();
  const [{ identifiers, command }] = entries;
  const commandEntries = entries.filter((entry) => !isPhotoEntry(entry));
  const photoCount = entries.length - commandEntries.length;

  return (
    <Card>
      <Row wrap style={styles.header}>
        <NumberPlate vehicle={identifiers} />
        <Text variant="caption">{formatRelativeTime(command.madeAt, getServerTime())}</Text>
      </Row>
      <View style={styles.lines}>
        {commandEntries.map((entry) => (
          <Text key={entry.command.id} variant="detail" color={COLORS.text} numberOfLines={3}>
            {describeEntry(entry, getMemberName)}
          </Text>
        ))}
        {photoCount > 0 && <Text variant="detail">{formatCount(photoCount, 'photo')}</Text>}
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  lines: { gap: SPACING.xs },
});

export default UnsentGroup;
