import { COLORS } from '../../constants/theme.js';
import Text from '../base/Text.js';

/** The heading above a group of cards, with an optional `count`. */
const SectionHeading = ({ title, count, style }) => (
  <Text variant="section" headingLevel={2} style={style}>
    {title}
    {count !== undefined && <Text variant="label" color={COLORS.textMuted}>{` ${count}`}</Text>}
  </Text>
);

export default SectionHeading;
