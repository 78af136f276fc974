import { idField, LIMITS, parseOrRefuse, Refusal, storagePathOf } from '@bonsai/domain';
import multipart, { type MultipartFile } from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { oneHeavyJobAtATime, withSpooledBody } from '../http/heavy-work';
import type { Services } from '../services';
import { makeRoomForPhoto } from '../storage/photo-room';
import { addFile, findPhoto } from './add-file';
import { cleanImage } from './clean-image';
import { mediaTypeOf, thumbKey } from './file-keys';
import { IS_IN_USE } from './file-rows';

const FORM_OVERHEAD_BYTES = 64 * 1024;

const fileQuery = v.object({
  size: v.optional(v.picklist(['thumb', 'full'], 'The size must be thumb or full')),
});

const tooLarge = (): Refusal =>
  new Refusal(413, 'file', `A photo can be at most ${LIMITS.photoBytes / 1e6} MB`);
const noFile = (): Refusal => new Refusal(404, null, 'There is no such file');
const badForm = (): Refusal =>
  new Refusal(400, 'file', 'Send the photo as the field "file" of a multipart form');

function idIn({ params }: FastifyRequest): string {
  const result = v.safeParse(v.object({ id: idField }), params);
  if (!result.success) throw noFile();
  return result.output.id;
}

async function fileIn(request: FastifyRequest): Promise<MultipartFile['file']> {
  const length = Number(request.headers['content-length']);
  if (length > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== 'file') throw badForm();
  return part.file;
}

export async function photoRoutes(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes + 1, files: 1, fields: 10, fieldSize: 1024 },
  });

  app.post('/photos/:id/file', async (request) => {
    const { storagePath, uploadState } = await findPhoto(services, request.uid, idIn(request));
    const file = await fileIn(request);
    const upload = { body: file, maxBytes: LIMITS.photoBytes, tooLarge };
    await withSpooledBody(request, upload, async (path) => {
      if (uploadState !== 'uploaded') await makeRoomForPhoto(services, request.uid);
      const image = await oneHeavyJobAtATime(() => cleanImage(path));
      await addFile(services, request.uid, storagePath, image);
    }).catch((error: unknown) => {
      throw file.readableAborted && !(error instanceof Refusal) ? badForm() : error;
    });
    return { storagePath };
  });

  app.get(storagePathOf(':id'), async (request, reply) => {
    const { size } = parseOrRefuse(fileQuery, request.query);
    const row = await services.database.queries
      .selectFrom('files')
      .innerJoin('accounts', 'accounts.id', 'files.account')
      .select('key')
      .where('uid', '=', request.uid)
      .where('storagePath', '=', storagePathOf(idIn(request)))
      .where(IS_IN_USE)
      .executeTakeFirst();
    if (!row) throw noFile();
    const key = size === 'thumb' ? thumbKey(row.key) : row.key;
    const file = await services.files.get(key);
    if (!file) throw noFile();
    return reply.type(mediaTypeOf(key)).send(file);
  });
}
