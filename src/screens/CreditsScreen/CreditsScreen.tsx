// SEAM(account)
export const CreditsScreen = () => null;
