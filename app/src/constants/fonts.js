/** On a phone each weight is a family of its own, named as useTypefaces loads it. */
export const FONTS = {
  regular: { fontFamily: 'Inter_400Regular' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  bold: { fontFamily: 'Inter_700Bold' },
  plate: { fontFamily: 'ArchivoNarrow_700Bold' },
};
