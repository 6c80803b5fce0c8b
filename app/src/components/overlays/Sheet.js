import { useContext } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../../constants/theme.js';
import { ScreenFocusContext } from '../../context/ScreenFocusContext.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import AppModal from './AppModal.js';
import SheetPanel from './SheetPanel.js';
import ToastHost from './ToastHost.js';

/**
 * A bottom sheet on a phone and a dialog on wider screens. Android's Back, Escape and a tap on
 * the backdrop call `onClose`. `children` scroll between the pinned `header` and `footer`.
 */
const Sheet = ({ visible = true, title, onClose, ...panelProps }) => {
  const { isPhone } = useBreakpoint();
  const insets = useSafeAreaInsets();
  // A modal would otherwise stay above the screen that Back or a notification has opened.
  const isScreenFocused = useContext(ScreenFocusContext);
  if (!visible || !isScreenFocused) return null;

  return (
    <AppModal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}
      >
        <View style={[styles.area, !isPhone && styles.dialogArea, { marginTop: insets.top }]}>
          <SheetPanel title={title} onClose={onClose} {...panelProps} />
          {/* After the panel, so that the panel receives the initial focus. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </KeyboardAvoidingView>
      <ToastHost position="top" />
    </AppModal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingTop: SPACING.lg },
  dialogArea: { justifyContent: 'center', paddingBottom: SPACING.lg },
});

export default Sheet;
