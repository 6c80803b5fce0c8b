import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme.js';
import { useServices } from '../../context/SyncProvider.js';
import { useAction } from '../../hooks/useAction.js';
import { getInitials } from '../../utils/initials.js';
import { showErrorToast } from '../../utils/toast.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';
import Button from '../buttons/Button.js';
import IconButton from '../buttons/IconButton.js';
import Avatar from '../display/Avatar.js';
import AuthenticatedImage from '../images/AuthenticatedImage.js';
import Row from '../layout/Row.js';

const PREVIEW_SIZE = 64;

const LogoPreview = ({ source, workspaceName }) => {
  if (source) {
    return (
      <AuthenticatedImage
        source={source}
        label="Logo preview"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (getInitials(workspaceName)) return <Avatar name={workspaceName} size={56} tone="white" />;
  return <Icon name="storefront" size={28} color={COLORS.outline} />;
};

/** `source` is the image to show, or null. `onChange` receives a picked logo, or null on removal. */
const LogoField = ({ source, workspaceName, onChange }) => {
  const { pickLogo } = useServices();

  const chooseLogo = async () => {
    const logo = await pickLogo();
    if (logo) onChange(logo);
  };
  const choice = useAction(chooseLogo, { onError: showErrorToast });

  return (
    <View style={styles.field}>
      <Text variant="label">Logo (optional)</Text>
      <Row wrap gap={SPACING.gutter}>
        <View style={styles.preview}>
          <LogoPreview source={source} workspaceName={workspaceName} />
        </View>
        <Button
          label={source ? 'Change logo' : 'Add logo'}
          icon={source ? undefined : 'add-photo-alternate'}
          variant="outline"
          size="small"
          busy={choice.isBusy}
          onPress={choice.run}
        />
        {source && (
          <IconButton icon="delete-outline" label="Remove logo" onPress={() => onChange(null)} />
        )}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.xl,
  },
});

export default LogoField;
