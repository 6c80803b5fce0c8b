import { Image } from 'expo-image';

import { useCachedSource } from '../../hooks/useCachedSource';

/** Shows a `source` from hooks/useImageSource.js. Without a `label` the image is decorative. */
const AuthenticatedImage = ({ source, label = '', ...imageProps }) => (
  <Image
    source={useCachedSource(source)}
    recyclingKey={source?.uri}
    cachePolicy="memory-disk"
    contentFit="cover"
    accessible={label !== ''}
    accessibilityLabel={label}
    {...imageProps}
  />
);

export default AuthenticatedImage;
