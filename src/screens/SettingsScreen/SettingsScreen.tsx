// SEAM(account)
export const SettingsScreen = () => null;
