// SEAM(lead)
export const View3dScreen = () => null;
