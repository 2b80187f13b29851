import {rowId} from '../../src/rules/fields.js';
import {LIMITS} from '../../src/rules/limits.js';
import {readOwner} from '../db/owner_lock.js';
import {ApiError} from '../errors.js';
import {growthOf, roomOf} from '../sync/quota.js';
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
  const {config, db, files} = backend;
  // The body is left unread, for the route to stream.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(BYTES, async () => {});

  app.put('/files/:id', {onRequest: guards.premium}, async request => {
    const ownerId = request.user.id;
    const {id} = request.params;
    const remotePath = `/files/${id}`;

    // The change to the file's row, once it is known to exist and to fit.
    async function uploadedEntry(reader, owner) {
      const previous = await requireLiveRow(reader, ownerId, id, 'row_missing');
      const entry = {table: 'files', row: {...previous, remotePath}, previous};
      if (!roomOf(owner, config)(growthOf([entry]))) {
        throw new ApiError('account_full');
      }
      return entry;
    }

    refuseIfTooLarge(Number(request.headers['content-length']));
    const {sizeBytes} = (await uploadedEntry(db, await readOwner(db, ownerId)))
      .row;

    await files.receive(
      ownerId,
      exactly(sizeBytes, request.raw),
      receivedPath =>
        changeRows(backend, ownerId, async (trx, store, owner) => {
          // The row may have changed while the bytes were on their way.
          const entry = await uploadedEntry(trx, owner);
          if (entry.row.sizeBytes !== sizeBytes) {
            throw new ApiError('size_mismatch');
          }
          if (!entry.previous.remotePath || !files.has(ownerId, id)) {
            await files.keep(receivedPath, ownerId, id);
            await store([entry]);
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
