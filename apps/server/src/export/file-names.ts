/** Leaves room within Windows' 260 characters a path, and within 255 bytes a name in any script. */
const LONGEST_NAME = 60;

/** What a file system refuses or takes for a path, and the marks that would turn a name around. */
const UNSAFE = /[<>:"/\\|?*／＼\p{Cc}\p{Bidi_Control}\s]+/gu;
const WINDOWS_DEVICE = /^(?:con|prn|aux|nul|(?:com|lpt)[\d¹²³])(?= *(?:\.|$))/i;

/** A tree's name as one folder that Windows, macOS, Linux and the phones all accept. */
export function folderName(treeName: string): string {
  const short = Array.from(treeName.normalize('NFC').replace(UNSAFE, ' ')).slice(0, LONGEST_NAME);
  // A first dot hides a folder, and Windows drops a last one.
  const trimmed = short.join('').replace(/^[. ]+|[. ]+$/g, '');
  return trimmed.replace(WINDOWS_DEVICE, '$&_') || 'Tree';
}
