// A browser draws SVG itself, so react-native-svg stays out of the main web bundle.
export const Svg = 'svg';
export const Path = 'path';
