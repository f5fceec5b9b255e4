// File names, derived from titles, that extract on Windows, macOS and Linux.

/** At four bytes each, this leaves space for a counter and an extension within 255 bytes. */
const MAX_CODE_POINT_COUNT = 56;
const FORBIDDEN_PATTERN = /[\0-\x1f\x7f/\\:*?"<>|\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

/** Returns a function that maps a title to a name, without extension, that it has not returned in any letter case. */
export function createNameAllocator(): (title: string) => string {
  const usedKeys = new Set<string>();
  /** By the key of a base name. Thousands of photos can have one name. */
  const lastCounters = new Map<string, number>();
  const getKey = (name: string): string => name.toLowerCase().toUpperCase();
  return (title) => {
    const codePoints = [...title.normalize('NFC').replace(FORBIDDEN_PATTERN, '_')];
    const trimmedName = codePoints
      .slice(0, MAX_CODE_POINT_COUNT)
      .join('')
      .replace(/^[\s.]+|[\s.]+$/g, '');
    const baseName = trimmedName.replace(WINDOWS_DEVICE_PATTERN, '$1_') || '_';
    let name = baseName;
    let counter = lastCounters.get(getKey(baseName)) ?? 1;
    while (usedKeys.has(getKey(name))) name = `${baseName} (${++counter})`;
    lastCounters.set(getKey(baseName), counter);
    usedKeys.add(getKey(name));
    return name;
  };
}

/** Like `allocateName(fileName)`, but the extension stays last. */
export function allocateFileName(allocateName: (title: string) => string, fileName: string): string {
  const extension = /\.\w{1,10}$/.exec(fileName)?.[0] ?? '';
  return allocateName(fileName.slice(0, fileName.length - extension.length)) + extension;
}
