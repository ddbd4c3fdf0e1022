// SEAM(data)
export const DataScreen = () => null;
