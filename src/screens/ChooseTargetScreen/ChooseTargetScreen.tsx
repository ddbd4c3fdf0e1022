// SEAM(trip)
export const ChooseTargetScreen = () => null;
