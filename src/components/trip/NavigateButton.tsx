// SEAM(trip)
export const NavigateButton = (_: {itemId: string}) => null;
