import plateLatin from '@fontsource/archivo-narrow/files/archivo-narrow-latin-700-normal.woff2';
import regularLatin from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semiboldLatin from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import boldLatin from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import regularExtended from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import semiboldExtended from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import boldExtended from '@fontsource/inter/files/inter-latin-ext-700-normal.woff2';
import icons from '@fontsource/material-icons/files/material-icons-icons-400-normal.woff2';
import { Asset } from 'expo-asset';
import { useInsertionEffect } from 'react';

// Accented letters, as in Škoda.
const LATIN_EXTENDED = 'U+100-24F';

const FONT_FILES = [
  { family: 'Archivo Narrow', weight: '700', asset: plateLatin },
  { family: 'Inter', weight: '400', unicodeRange: LATIN_EXTENDED, asset: regularExtended },
  { family: 'Inter', weight: '600', unicodeRange: LATIN_EXTENDED, asset: semiboldExtended },
  { family: 'Inter', weight: '700', unicodeRange: LATIN_EXTENDED, asset: boldExtended },
  { family: 'Inter', weight: '400', asset: regularLatin },
  { family: 'Inter', weight: '600', asset: semiboldLatin },
  { family: 'Inter', weight: '700', asset: boldLatin },
  { family: 'Material Icons', weight: '400', asset: icons },
];

const registerFontFile = ({ family, weight, unicodeRange, asset }) => {
  const descriptors = { weight, unicodeRange, display: 'swap' };
  document.fonts.add(new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, descriptors));
};

/** Always true: the browser shows a system font, and fetches a subset when text first needs it. */
export const useTypefaces = () => {
  useInsertionEffect(() => FONT_FILES.forEach(registerFontFile), []);
  return true;
};
