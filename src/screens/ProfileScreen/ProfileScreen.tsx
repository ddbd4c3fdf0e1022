// SEAM(tools)
export const ProfileScreen = () => null;
