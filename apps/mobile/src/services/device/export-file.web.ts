import { DownloadCutOff, refusalOf, Unreachable, type RefusalBody } from '../api/api';
import type { ExportFile } from './device';

const ZIP = 'application/zip';

let kept: { href: string; download: string } | undefined;

function discard(): void {
  if (kept) URL.revokeObjectURL(kept.href);
  kept = undefined;
}

/** A link cannot carry the token, so the ZIP is fetched into a blob, which a browser can keep on disk. */
export const exportFile: ExportFile = {
  verb: 'Save',
  async download(url, headers, { fileName, signal, onProgress }) {
    discard();
    const response = await fetch(url, { headers, signal }).catch(() => undefined);
    if (!response) throw new Unreachable();
    if (!response.ok) {
      throw refusalOf(response.status, (await response.json().catch(() => null)) as RefusalBody);
    }
    // A Wi-Fi login page that answers 200 is no export.
    if (response.headers.get('Content-Type') !== ZIP) throw new Unreachable();
    const totalBytes = Number(response.headers.get('Content-Length'));
    let bytes = 0;
    const counted = response.body?.pipeThrough(
      new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, output) {
          onProgress((bytes += chunk.length), totalBytes);
          output.enqueue(chunk);
        },
      }),
    );
    const zip = new Response(counted, { headers: { 'Content-Type': ZIP } });
    const blob = await zip.blob().catch(() => undefined);
    if (!blob) throw new DownloadCutOff();
    kept = { href: URL.createObjectURL(blob), download: fileName };
  },
  handOver: () => Promise.resolve(Object.assign(document.createElement('a'), kept).click()),
  discard,
};
