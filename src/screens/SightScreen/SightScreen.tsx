// SEAM(tools)
export const SightScreen = () => null;
