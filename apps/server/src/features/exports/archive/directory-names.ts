/** In code points. Keeps a name under 255 bytes, and a whole path well under Windows' 260 characters. */
const MAX_NAME_LENGTH = 48;
/** Dots are replaced too: macOS hides a leading dot, and opens `Name.app` as a program. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}'’,&()-]+/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|(com|lpt)[\d¹²³])$/i;

function sanitizeName(text: string): string {
  const words = text.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').trim();
  const name = [...words].slice(0, MAX_NAME_LENGTH).join('').trim();
  return WINDOWS_DEVICE_NAME.test(name) ? `${name}_` : name;
}

/** Windows and macOS ignore case, and macOS also ignores Unicode normalization. */
function getCollisionKey(path: string): string {
  return path.normalize('NFKD').toLowerCase().toUpperCase();
}

/** Returns the path of a new directory in `parentPath`, named after the user's `text`. */
type AllocateDirectory = (parentPath: string, text: string) => string;

export function createDirectoryAllocator(): AllocateDirectory {
  const allocatedKeys = new Set<string>();
  return (parentPath, text) => {
    const basePath = `${parentPath}/${sanitizeName(text) || 'Untitled'}`;
    let path = basePath;
    for (let number = 2; allocatedKeys.has(getCollisionKey(path)); number += 1) {
      path = `${basePath} (${number})`;
    }
    allocatedKeys.add(getCollisionKey(path));
    return path;
  };
}
