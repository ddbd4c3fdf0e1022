// SEAM(lead)
export const MapScreen = (_: {frame?: unknown}) => null;
