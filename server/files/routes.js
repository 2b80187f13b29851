import {rowId} from '../../src/rules/fields.js';
import {LIMITS} from '../../src/rules/limits.js';
import {ApiError} from '../errors.js';
import {changeRows, entryKey, readRows} from '../sync/rows.js';

const BYTES = 'application/octet-stream';

async function requireLiveRow(db, ownerId, id, codeIfMissing) {
  const ids = rowId.safeParse(id).success ? [id] : [];
  const row = (await readRows(db, ownerId, ids)).get(entryKey('files', id));
  if (!row || row.deletedAt) {
    throw new ApiError(codeIfMissing);
  }
  return row;
}

function refuseIfTooLarge(length) {
  if (length > LIMITS.fileBytes) {
    throw new ApiError('too_large');
  }
}

// The body's chunks, failing unless they add up to `size`.
async function* exactly(size, body) {
  let length = 0;
  try {
    // The socket has to outlive a refusal, to carry it.
    for await (const chunk of body.iterator({destroyOnReturn: false})) {
      length += chunk.length;
      refuseIfTooLarge(length);
      if (length <= size) {
        yield chunk;
      }
    }
  } catch (error) {
    throw body.destroyed && !body.complete
      ? new ApiError('bad_request')
      : error;
  }
  if (length !== size) {
    throw new ApiError('size_mismatch');
  }
}

export async function fileRoutes(app, {backend, guards}) {
  const {db, files} = backend;
  // The body is left unread, for the route to stream.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(BYTES, async () => {});

  app.put('/files/:id', {onRequest: guards.premium}, async request => {
    const ownerId = request.user.id;
    const {id} = request.params;
    const remotePath = `/files/${id}`;
    refuseIfTooLarge(Number(request.headers['content-length']));
    const {sizeBytes} = await requireLiveRow(db, ownerId, id, 'row_missing');

    await files.receive(exactly(sizeBytes, request.raw), receivedPath =>
      changeRows(backend, ownerId, async (trx, store) => {
        // The row may have changed while the bytes were on their way.
        const row = await requireLiveRow(trx, ownerId, id, 'row_missing');
        if (!row.remotePath || !files.has(ownerId, id)) {
          await files.keep(receivedPath, ownerId, id);
          await store([{table: 'files', row: {...row, remotePath}}]);
        }
      }),
    );
    return {remotePath};
  });

  app.get(
    '/files/:id',
    {onRequest: guards.signedIn},
    async (request, reply) => {
      const ownerId = request.user.id;
      const {id} = await requireLiveRow(
        db,
        ownerId,
        request.params.id,
        'not_found',
      );
      const file = await files.read(ownerId, id);
      if (!file) {
        throw new ApiError('not_uploaded');
      }
      return reply
        .type(BYTES)
        .header('content-length', file.size)
        .send(file.stream);
    },
  );
}
