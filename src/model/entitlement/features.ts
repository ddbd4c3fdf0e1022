/** What the trial's end locks. Nothing else ever is. */
export type LockedFeature =
  | 'terrain'
  | 'palette'
  | 'view3d'
  | 'panorama'
  | 'profile'
  | 'sight'
  | 'simulation'
  | 'print';
