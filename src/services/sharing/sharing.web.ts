import type {Sink} from '@/model/formats/types';

const DOWNLOAD_START_MS = 60_000;

const shareStream = async (
  name: string,
  mimeType: string,
  write: (sink: Sink) => Promise<void>,
) => {
  // The browser keeps a blob outside the page's memory, on disk if need be.
  const parts: Blob[] = [];
  await write(async bytes => {
    const part = new Blob([bytes as Uint8Array<ArrayBuffer>]);
    // This fails if it had no room, where the download would fail unseen.
    await part.slice(-1).arrayBuffer();
    parts.push(part);
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, {type: mimeType}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
};

/** Files are downloaded. Text is copied where there is no share sheet. */
export const sharing = {
  shareStream,
  shareFile: (name: string, mimeType: string, bytes: Uint8Array) =>
    shareStream(name, mimeType, sink => sink(bytes)),
  shareText: (text: string) =>
    navigator.share?.({text}) ?? navigator.clipboard.writeText(text),
};
