// SEAM(formats)
export const sharing = {
  shareFile: async (
    _name: string,
    _mimeType: string,
    _bytes: Uint8Array,
  ): Promise<void> => {},
  shareText: async (_text: string): Promise<void> => {},
};
