// SEAM(tools)
export const SimulationScreen = () => null;
