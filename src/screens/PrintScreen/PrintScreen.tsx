// SEAM(formats)
export const PrintScreen = () => null;
