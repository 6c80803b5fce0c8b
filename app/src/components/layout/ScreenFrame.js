import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../constants/theme.js';
import SyncBar from '../sync/SyncBar.js';
import ScreenHeader from './ScreenHeader.js';

/** The frame of every screen inside the workspace. Its body shrinks above the keyboard. */
const ScreenFrame = ({ children, ...headerProps }) => {
  const insets = useSafeAreaInsets();

  // The keyboard covers the bottom inset that the content already leaves.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.frame}
    >
      <ScreenHeader {...headerProps} />
      <View
        role="main"
        style={[styles.body, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <SyncBar />
        <View style={styles.body}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: COLORS.page },
  body: { flex: 1 },
});

export default ScreenFrame;
