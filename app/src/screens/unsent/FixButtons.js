import { getVehicleIdentifier } from '@keyrail/domain/identifiers';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction.js';
import { useOpenVehicle } from '../../hooks/useOpenVehicle.js';
import { useFixes } from '../../hooks/useUnsentChanges.js';
import { showErrorToast } from '../../utils/toast.js';
import Button from '../../components/buttons/Button.js';
import Row from '../../components/layout/Row.js';

const EDIT_LABELS = {
  keyNumber: 'Use another key',
  vrm: 'Change the registration',
  vin: 'Change the VIN',
};

const CLEAR_LABELS = { keyNumber: 'Save with no key', location: 'Save with no location' };

/** The fixes that apply to `item`, the most likely one first. */
const FixButtons = ({ item, onEdit, onDiscard }) => {
  const { entry, blockingVehicle, refusedField, canMerge, canArchive } = item;
  const fixes = useFixes();
  const openVehicle = useOpenVehicle();
  const { run: runFix, isBusy } = useAction((fix, changes) => fix(entry, changes), {
    onError: showErrorToast,
  });

  const choices = [
    canArchive && {
      label: 'Archive the sold car',
      onPress: () => runFix(fixes.archiveBlockingVehicle),
    },
    canMerge && {
      label: 'Add my photos and notes to it',
      onPress: () => runFix(fixes.mergeIntoExistingVehicle),
    },
    refusedField in EDIT_LABELS && { label: EDIT_LABELS[refusedField], onPress: onEdit },
    refusedField in CLEAR_LABELS && {
      label: CLEAR_LABELS[refusedField],
      onPress: () => runFix(fixes.changeFields, { [refusedField]: null }),
    },
    blockingVehicle && {
      label: `Open ${getVehicleIdentifier(blockingVehicle)}`,
      onPress: () => openVehicle(blockingVehicle.id),
    },
    { label: 'Try again', onPress: () => runFix(fixes.retryEntry) },
    { label: 'Discard', variant: 'danger', onPress: onDiscard },
  ].filter(Boolean);

  return (
    <Row wrap>
      {choices.map((choice, index) => (
        <Button
          key={choice.label}
          size="small"
          variant={index === 0 ? 'primary' : 'outline'}
          disabled={isBusy}
          style={styles.button}
          {...choice}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

export default FixButtons;
