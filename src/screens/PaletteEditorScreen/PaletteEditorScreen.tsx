// SEAM(heights)
export const PaletteEditorScreen = (_: {paletteId?: string}) => null;
