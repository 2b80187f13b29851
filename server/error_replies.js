import {ApiError} from './errors.js';

const FRAMEWORK_CODES = {
  403: 'not_found',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
};

// Sockets, disks, SQLite, and PostgreSQL's classes 08, 53 and 57 and its
// read-only state.
const OUTAGE_CODE =
  /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|ENOSPC|EDQUOT|EROFS|SQLITE_(BUSY|FULL|IOERR|READONLY)|08|25006|53|57)/;
// pg gives its own connection errors no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded)|not queryable$/;

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(FRAMEWORK_CODES[error.statusCode] ?? 'bad_request');
  }
  // PostgreSQL calls an error fatal when it ends or refuses the connection.
  const isOutage =
    error.severity === 'FATAL' ||
    OUTAGE_CODE.test(error.code) ||
    OUTAGE_MESSAGE.test(error.message);
  return new ApiError(isOutage ? 'unavailable' : 'internal');
}

// An error's message may quote a row or an address, so it is left out.
export const describeFailure = ({name, code, message, stack = ''}) => ({
  error: name,
  code,
  frames: stack.replace(message, '').match(/(?<=^ +at ).*/gm),
});

export const errorReplier = log => (error, request, reply) => {
  const {statusCode, body} = toApiError(error);
  if (statusCode >= 500 && !(error instanceof ApiError)) {
    log({route: request.routeOptions.url, ...describeFailure(error)});
  }
  // Closing on a client that is still sending resets the connection, and it
  // never sees the 413. So the rest of a refused body is read and dropped.
  reply.removeHeader('connection');
  request.raw.resume();
  reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(body);
};

// For bytes that are not HTTP, which never reach a route.
export function replyToBrokenHttp(error, socket) {
  const body = JSON.stringify(new ApiError('bad_request').body);
  socket.end(
    'HTTP/1.1 400 Bad Request\r\nConnection: close\r\n' +
      `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    () => socket.destroy(),
  );
}
