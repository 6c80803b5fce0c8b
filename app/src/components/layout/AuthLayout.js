import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, RADII, SPACING } from '../../constants/theme.js';
import Text from '../base/Text.js';
import BrandMark from '../brand/BrandMark.js';
import InputScrollView from './InputScrollView';

const GRADIENT_COLORS = [COLORS.primary, COLORS.primaryDeep];

/** The frame of every screen outside the workspace: one centred card on the red gradient. */
const AuthLayout = ({ mark = <BrandMark />, title, subtitle, children }) => (
  <LinearGradient colors={GRADIENT_COLORS} style={styles.fill}>
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView role="main" style={styles.fill}>
        <InputScrollView contentContainerStyle={styles.content}>
          <View style={styles.card}>
            <View style={styles.heading}>
              {mark}
              <Text variant="title" color={COLORS.primary} headingLevel={1} style={styles.title}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="detail" style={styles.subtitle}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {children}
          </View>
        </InputScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  </LinearGradient>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.surface,
  },
  heading: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  title: { maxWidth: '100%', marginTop: SPACING.gutter, textAlign: 'center' },
  subtitle: { maxWidth: '100%', textAlign: 'center' },
});

export default AuthLayout;
