/** A file that the keeper chose. Its size is known before it is read, so a huge one never is. */
export interface PickedFile {
  name: string;
  size: number;
  bytes: () => Promise<Uint8Array>;
  /** Lets go of the picker's copy. */
  discard: () => void;
}
