import { ArchivoNarrow_700Bold } from '@expo-google-fonts/archivo-narrow/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';

const FONT_ASSETS = {
  ...MaterialIcons.font,
  ArchivoNarrow_700Bold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
};

/** Loads the bundled fonts behind the splash screen. Returns true once text can render. */
export const useTypefaces = () => {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
};
