const DOWNLOAD_START_MS = 60_000;

/** Files are downloaded. Text is copied where there is no share sheet. */
export const sharing = {
  shareFile: async (name: string, mimeType: string, bytes: Uint8Array) => {
    const blob = new Blob([bytes as Uint8Array<ArrayBuffer>], {type: mimeType});
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  },
  shareText: (text: string) =>
    navigator.share?.({text}) ?? navigator.clipboard.writeText(text),
};
