// SEAM(data)
export const ShapeDetailScreen = (_: {id: string}) => null;
