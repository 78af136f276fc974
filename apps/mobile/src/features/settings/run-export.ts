import { Refusal } from '@bonsai/domain';
import { messageOf } from '@/core/format';
import type { Account } from '@/services/account';
import { Unreachable } from '@/services/api/api';
import { exportFile } from '@/services/device/export-file';
import { moment } from '@/services/device/moment';
import { unsentInWords } from '../saving/unsent';

export type ExportState =
  | { step: 'idle'; failure?: string }
  | { step: 'preparing' }
  | { step: 'downloading'; amount: string; percent: number | undefined }
  | { step: 'ready'; fileName: string; leftOut: string };

// A phone's download does not pass the server's own words on.
const WORDS_BY_STATUS: Partial<Record<number, string>> = {
  404: 'This server is too old to export. Update the server, and try again.',
  413: 'This account is too large for one export. Whoever runs the server can make a backup.',
};

async function download(
  account: Account,
  signal: AbortSignal,
  show: (state: ExportState) => void,
): Promise<ExportState> {
  await account.syncNow();
  // Without a connection, a download on iOS would wait in silence.
  if (account.syncer.state.getState().kind === 'offline') throw new Unreachable();
  const leftOut = await unsentInWords(account);
  const fileName = `bonsai-records-${moment().today}.zip`;
  let shownAmount = '';
  const onProgress = (bytes: number, totalBytes: number): void => {
    // A very large export starts before its length is known.
    const percent = totalBytes > 0 ? Math.floor((100 * bytes) / totalBytes) : undefined;
    const amount = percent === undefined ? `${Math.ceil(bytes / 1e6)} MB` : `${percent}%`;
    if (amount !== shownAmount) show({ step: 'downloading', amount, percent });
    shownAmount = amount;
  };
  if (signal.aborted) return { step: 'idle' };
  await account.api.fetchExport((url, headers) =>
    exportFile.download(url, headers, { fileName, signal, onProgress }),
  );
  return { step: 'ready', fileName, leftOut };
}

/** Sends what it can, downloads the ZIP and hands it over. Once stopped, it shows nothing more. */
export async function runExport(
  account: Account,
  signal: AbortSignal,
  setState: (state: ExportState) => void,
): Promise<void> {
  const show = (state: ExportState): void => {
    if (!signal.aborted) setState(state);
  };
  show({ step: 'preparing' });
  const last = await download(account, signal, show).catch((error: unknown): ExportState => ({
    step: 'idle',
    failure: (error instanceof Refusal && WORDS_BY_STATUS[error.status]) || messageOf(error),
  }));
  show(last);
  if (last.step === 'ready' && !signal.aborted) await exportFile.handOver();
}
