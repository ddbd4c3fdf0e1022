// SEAM(formats)
/** Picks a file and imports it, with progress and errors. `icon` suits the app bar. */
export const ImportButton = (_: {
  folderId: string | null;
  variant: 'icon' | 'button';
}) => null;
