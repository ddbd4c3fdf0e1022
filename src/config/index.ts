/** Set at build time; `.env.sample` explains each. */
export const config = {
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || undefined,
  backupUrl: process.env.EXPO_PUBLIC_BACKUP_URL || undefined,
  trailsUrl: process.env.EXPO_PUBLIC_TRAILS_URL || undefined,
  naviconAppId: process.env.EXPO_PUBLIC_NAVICON_APP_ID || undefined,
  hasLocalBilling: __DEV__ || process.env.EXPO_PUBLIC_BILLING === 'local',
};
