import { joinCaption } from '@keyrail/domain/formatting';
import { ActivityIndicator, StyleSheet } from 'react-native';

import Icon from '../../components/base/Icon.js';
import Text from '../../components/base/Text.js';
import Touchable from '../../components/base/Touchable.js';
import Badge from '../../components/display/Badge.js';
import Row from '../../components/layout/Row.js';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';
import { buildCheckInFields, getDraftValues } from '../../forms/checkInDraft.js';
import { useNow } from '../../hooks/useNow.js';
import { describeStatuses } from '../../utils/registryStatus.js';

/** The collapsed details in one line, or `placeholder` when they are empty. A tap expands them. */
const LookupSummary = ({ draft, placeholder, isLoading, isExpanded, onPress }) => {
  const statuses = describeStatuses(buildCheckInFields(draft), useNow());
  const { colour, year, fuelType } = getDraftValues(draft);
  const description = joinCaption([colour, year, fuelType]);
  const text = description || statuses.length > 0 ? description : placeholder;

  return (
    <Touchable
      aria-label={joinCaption(['More details', ...statuses.map(({ label }) => label), description])}
      aria-expanded={isExpanded}
      aria-busy={isLoading}
      onPress={onPress}
      style={styles.summary}
    >
      {isLoading && <ActivityIndicator aria-hidden color={COLORS.textMuted} />}
      <Row wrap gap={SPACING.xs} aria-live="polite" style={styles.content}>
        {statuses.map(({ field, label, tone, icon }) => (
          <Badge key={field} label={label} tone={tone} icon={icon} />
        ))}
        <Text variant="detail">{isLoading ? 'Looking up…' : text}</Text>
      </Row>
      <Icon name={isExpanded ? 'expand-less' : 'edit'} size={20} color={COLORS.textMuted} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // The touch target extends into the card's gaps.
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    margin: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.md,
  },
  content: { flex: 1 },
});

export default LookupSummary;
