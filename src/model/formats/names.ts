const MAX_FILE_NAME_CHARACTERS = 60;

/** A name that every file system takes, and that cannot leave its folder. */
export const safeFileName = (name: string) =>
  Array.from(name.normalize().replace(/[\x00-\x1f/\\:*?"<>|]/g, '_'))
    .slice(0, MAX_FILE_NAME_CHARACTERS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(/^(con|prn|aux|nul|com\d|lpt\d|__macosx)$/i, '$1_') || '_';

/** Numbers the names that it has seen before, ignoring case. */
export const uniqueNamer = () => {
  const counts = new Map<string, number>();
  return (name: string) => {
    let unique = name;
    let count = counts.get(name.toLowerCase()) ?? 1;
    while (counts.has(unique.toLowerCase())) unique = `${name} (${++count})`;
    counts.set(unique.toLowerCase(), 1);
    counts.set(name.toLowerCase(), count);
    return unique;
  };
};

export const extensionOf = (fileName: string) =>
  /\.([^./\\]+)$/.exec(fileName)?.[1].toLowerCase() ?? '';

export const withoutExtension = (fileName: string) =>
  fileName.replace(/\.[^./\\]+$/, '');
