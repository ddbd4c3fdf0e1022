// SEAM(data)
export const PointDetailScreen = (_: {id: string}) => null;
