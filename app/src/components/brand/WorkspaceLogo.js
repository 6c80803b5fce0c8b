import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme.js';
import { useServerImageSource } from '../../hooks/useImageSource.js';
import Avatar from '../display/Avatar.js';
import AuthenticatedImage from '../images/AuthenticatedImage.js';

/** Shows the workspace's initials until its logo, if it has one, has loaded. */
const WorkspaceLogo = ({ workspace: { name, logoUrl }, size = 32 }) => {
  const logoSource = useServerImageSource(logoUrl);
  const [loadedUrl, setLoadedUrl] = useState(null);
  const isLogoVisible = Boolean(logoUrl) && loadedUrl === logoUrl;

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
      {!isLogoVisible && <Avatar name={name} size={size} tone="white" />}
      {logoUrl ? (
        <AuthenticatedImage
          source={logoSource}
          label={`${name} logo`}
          contentFit="contain"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: COLORS.surface,
  },
});

export default WorkspaceLogo;
