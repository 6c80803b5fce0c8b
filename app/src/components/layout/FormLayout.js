import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SIZES, SPACING } from '../../constants/theme.js';
import ScrollPage from './ScrollPage.js';

/** A form of readable width. Inside ScreenFrame, `footer` stays pinned above the keyboard. */
const FormLayout = ({ footer, maxWidth = SIZES.form, ...pageProps }) => {
  const insets = useSafeAreaInsets();

  return (
    <>
      <ScrollPage maxWidth={maxWidth} {...pageProps} />
      {footer ? (
        <View style={[styles.footer, { paddingBottom: SPACING.gutter + insets.bottom }]}>
          <View style={[styles.footerContent, { maxWidth }]}>{footer}</View>
        </View>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    padding: SPACING.gutter,
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  footerContent: { width: '100%', gap: SPACING.sm },
});

export default FormLayout;
