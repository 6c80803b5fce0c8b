const TEXT_FAMILIES = 'Inter, system-ui, sans-serif';

export const FONTS = {
  regular: { fontFamily: TEXT_FAMILIES, fontWeight: '400' },
  semibold: { fontFamily: TEXT_FAMILIES, fontWeight: '600' },
  bold: { fontFamily: TEXT_FAMILIES, fontWeight: '700' },
  plate: { fontFamily: '"Archivo Narrow", "Arial Narrow", sans-serif', fontWeight: '700' },
};
