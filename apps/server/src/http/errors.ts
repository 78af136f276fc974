import { Refusal } from '@bonsai/domain';
import type { FastifyError, FastifyInstance } from 'fastify';
import { TooManyRequests } from '../accounts/quotas';
import { withoutMessage, type Log } from '../log';
import { diskFull } from '../storage/disk-reserve';

/** For the bodies that have no limit of their own. */
export const BODY_BYTES = 16 * 1024;

// From the file system, SQLite and PostgreSQL.
const DISK_FULL = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100'];

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (DISK_FULL.includes(error.code)) return diskFull();
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal(413, null, `This body can be at most ${BODY_BYTES / 1024} KiB`);
  }
  const status = error.statusCode ?? 500;
  if (status < 500) return new Refusal(status, null, error.message);
  return new Refusal(500, null, 'The server failed. Try again later.');
}

/** Makes every error a `{field, message}`. */
export function answerErrors(app: FastifyInstance, log: Log): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, field, message } = asRefusal(error);
    if (status >= 500 && !request.raw.readableAborted) {
      log(
        `${request.method} ${request.routeOptions.url} answered ${status}: ${withoutMessage(error)}`,
      );
    }
    if (error instanceof TooManyRequests) reply.header('Retry-After', error.seconds);
    // A client that is still sending may not read the answer until the rest has been taken.
    request.raw.unpipe().resume();
    return reply.status(status).send({ field, message });
  });
}
