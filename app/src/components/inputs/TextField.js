import { formatNumber } from '@keyrail/domain/formatting';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import Text from '../base/Text.js';
import InputBox from './InputBox.js';

/**
 * A labelled input. `suffix` is a unit or a control, `characterLimit` sets maxLength and shows a
 * counter, and a `disabledReason` disables the field. Other props go to the TextInput.
 */
const TextField = ({
  label,
  value,
  error,
  hint,
  suffix,
  characterLimit,
  disabledReason,
  style,
  boxStyle,
  ...inputProps
}) => {
  const messageId = useId();
  useAnnouncement(error);
  const message = error || disabledReason || hint;
  const unit = typeof suffix === 'string' && (
    <Text variant="detail" style={styles.unit}>
      {suffix}
    </Text>
  );

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="label">{label}</Text>
        {characterLimit && value ? (
          <Text variant="caption">
            {formatNumber(value.length)} of {formatNumber(characterLimit)}
          </Text>
        ) : null}
      </View>
      <InputBox
        aria-label={label}
        aria-describedby={message ? messageId : undefined}
        accessibilityHint={message || undefined}
        value={value}
        maxLength={characterLimit}
        invalid={Boolean(error)}
        suffix={unit || suffix}
        style={boxStyle}
        {...(disabledReason && { readOnly: true, 'aria-disabled': true })}
        {...inputProps}
      />
      {message ? (
        <Text
          id={messageId}
          role={error ? 'alert' : undefined}
          variant="detail"
          color={error ? COLORS.error : COLORS.textMuted}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  unit: { marginRight: SPACING.sm },
});

export default TextField;
