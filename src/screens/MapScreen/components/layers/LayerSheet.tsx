// SEAM(tiles)
export const LayerSheet = (_: {isOpen: boolean; onClose: () => void}) => null;
