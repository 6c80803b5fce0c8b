import { useId } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import Button from '../../components/buttons/Button.js';
import Chip from '../../components/inputs/Chip.js';
import ChipRow from '../../components/inputs/ChipRow.js';
import Row from '../../components/layout/Row.js';
import { getLineInputProps } from '../../components/vehicleForm/inputProps.js';
import PlateScanButton from '../../components/vehicleForm/PlateScanButton.js';
import { COLORS, SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import PlateInput from './PlateInput.js';
import { useDraftScan } from './useDraftScan.js';

/** The identifier's input, with its camera and lookup buttons. `checkIn` comes from useCheckIn. */
const IdentifierField = ({ checkIn, autoFocus }) => {
  const { draft, form, lookup } = checkIn;
  const kind = draft.identifierKind;
  const errorId = useId();
  const { readings, chooseReading, scanButtonProps } = useDraftScan(checkIn);
  const { label, error, value, ...inputProps } = getLineInputProps(form, kind);
  const otherReadings = readings.filter((reading) => reading !== value);
  useAnnouncement(error);

  // The lookup fills the fields in between.
  const handleSubmit = () => {
    if (!lookup.isSupported) form.focusNextField(kind);
    else if (lookup.startLookup(value)) form.focusField('mileage');
  };

  return (
    <View style={styles.field}>
      <Row wrap>
        <PlateInput
          {...inputProps}
          kind={kind}
          value={value}
          aria-label={label}
          aria-describedby={error ? errorId : undefined}
          accessibilityHint={error}
          invalid={Boolean(error)}
          autoFocus={autoFocus}
          onSubmitEditing={handleSubmit}
        />
        <PlateScanButton variant="outline" {...scanButtonProps} />
        {lookup.isSupported && (
          <Button
            label="Look up"
            variant="dark"
            onPress={() => lookup.startLookup(value)}
            style={styles.lookupButton}
          />
        )}
      </Row>
      {error && (
        <Text id={errorId} role="alert" variant="detail" color={COLORS.error}>
          {error}
        </Text>
      )}
      {otherReadings.length > 0 && (
        <ChipRow label="Other readings" overflow="wrap">
          <Text variant="detail">Or is it</Text>
          {otherReadings.map((reading) => (
            <Chip key={reading} label={reading} onPress={() => chooseReading(reading)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  lookupButton: { flexGrow: 1 },
});

export default IdentifierField;
