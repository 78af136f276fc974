import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { messageOf } from '@/core/format';
import { DownloadCutOff, ProxyRefusal } from '../api/api';
import type { ExportFile } from './device';

/** Both phones give a refusal's status only within their error's text, and drop its body. */
const STATUS = /\bHTTP (\d{3})\b/;

const folder = (): Directory => new Directory(Paths.cache, 'export');

function discard(): void {
  if (folder().exists) folder().delete();
}

export const exportFile: ExportFile = {
  verb: 'Share',
  async download(url, headers, { fileName, signal, onProgress }) {
    discard();
    folder().create();
    const file = new File(folder(), fileName);
    // On Android, `File.downloadFileAsync` would wait only ten seconds for the sheets to be written.
    const task = File.createDownloadTask(url, file, {
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
    });
    // Android leaves the part that it got, and may never settle a download that was stopped.
    signal.addEventListener('abort', discard);
    try {
      await task.downloadAsync();
    } catch (error) {
      if (!signal.aborted) discard();
      const status = STATUS.exec(messageOf(error))?.[1];
      throw status ? new ProxyRefusal(Number(status)) : new DownloadCutOff();
    } finally {
      signal.removeEventListener('abort', discard);
    }
  },
  // The file stays afterwards, since on Android the chosen app may still be reading it.
  async handOver() {
    const [file] = folder().exists ? folder().list() : [];
    if (!file) throw new Error('The phone has cleared this export away. Export again.');
    await shareAsync(file.uri, { mimeType: 'application/zip' });
  },
  discard,
};
