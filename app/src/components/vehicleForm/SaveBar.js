import { Platform, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import Text from '../base/Text.js';
import Button from '../buttons/Button.js';
import Row from '../layout/Row.js';

/** The pinned footer of a vehicle form. `children` are further buttons. */
const SaveBar = ({ form, disabled, children }) => {
  const hasShortcut = useBreakpoint().isDesk && Platform.OS === 'web';

  return (
    <Row gap={SPACING.gutter}>
      <Button
        label="Save"
        busy={form.isSaving}
        disabled={disabled}
        onPress={() => form.save()}
        style={styles.saveButton}
      />
      {children}
      {hasShortcut && <Text variant="caption">Ctrl+Enter saves</Text>}
    </Row>
  );
};

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});

export default SaveBar;
