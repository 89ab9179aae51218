import { renderExportEndpoint, type PaidFormat } from '@cuebook/core/api/export';
import { CuebookError } from '@cuebook/core/errors';
import type { Source } from '@cuebook/core/source';
import { MINUTE_MS } from '@cuebook/core/time';
import type { Account } from '../../providers/account';
import { getExportDirectory } from '../offline/downloads';
import { reportSourceProgress, type ExportJob } from './exportJob';

const RENDER_TIMEOUT_MS = 2 * MINUTE_MS;

/** The phone keeps the latest file of each paid format, to share it again while offline. */
function getCachedPath(account: Account, source: Source, format: PaidFormat): string {
  return `${getExportDirectory(account, source.id)}/latest-${format}`;
}

export async function hasCachedFiles(
  account: Account,
  sources: readonly Source[],
  format: PaidFormat,
): Promise<boolean> {
  const sizes = await Promise.all(
    sources.map((source) => account.files.getSize(getCachedPath(account, source, format))),
  );
  return sizes.every((size) => size !== null);
}

/** A new file from the server, or the cached one while offline. */
export async function loadPaidFile(
  job: ExportJob,
  source: Source,
  format: PaidFormat,
): Promise<Uint8Array> {
  const { api, files, connectivity } = job.account;
  const path = getCachedPath(job.account, source, format);
  if (connectivity.getState().isOnline) {
    reportSourceProgress(job, source, 'Laying out your notes', 0.2);
    const request = { sourceId: source.id, format, options: job.options };
    const { url } = await api.call(renderExportEndpoint, request, { timeoutMs: RENDER_TIMEOUT_MS });
    reportSourceProgress(job, source, 'Downloading the file', 0.7);
    await files.download(url, path).catch((error: unknown) => {
      throw new CuebookError('service_unavailable', 'Export download failed', { cause: error });
    });
  } else if (!(await hasCachedFiles(job.account, [source], format))) {
    throw new CuebookError(
      'service_unavailable',
      `Source ${source.id} has no cached ${format} file`,
    );
  }
  return files.readBytes(path);
}
