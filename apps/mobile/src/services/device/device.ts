import type { Moment } from '@bonsai/domain';
import type { UploadPart } from '../api/api';
import type { KeyValueStore } from '../storage/storage';

/** One account's photo files on the device, by name. */
export interface PhotoFiles {
  names(): Promise<string[]>;
  /** Those of these files that are here. */
  held(names: string[]): Promise<Set<string>>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Moves a picture that the picker made into the app's own storage. */
  keep(name: string, pickedUri: string): Promise<void>;
  uri(name: string): Promise<string | undefined>;
  uploadPart(name: string): Promise<UploadPart | undefined>;
  remove(names: string[]): Promise<void>;
}

interface ExportDownload {
  fileName: string;
  signal: AbortSignal;
  onProgress: (bytes: number, totalBytes: number) => void;
}

/** The device's one export. A new one takes the place of the last. */
export interface ExportFile {
  /** What `handOver` does here. */
  verb: 'Save' | 'Share';
  download(url: string, headers: Record<string, string>, how: ExportDownload): Promise<void>;
  /** Gives the file to the browser's downloads, or to the phone's share sheet. */
  handOver(): Promise<void>;
  discard(): void;
}

/** The other browser tabs that share this storage. A phone has none. */
export interface Tabs {
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  announce(): void;
  /** Gives the function that stops listening. */
  listen(onAnnouncement: () => void): () => void;
}

/** All that one account's copy needs of the device. */
export interface Device {
  storage: KeyValueStore;
  files: PhotoFiles;
  tabs: Tabs;
  moment: () => Moment;
}
