import {once} from 'node:events';
import {connect} from 'node:net';

// A request written by hand to a test's own backend, so that its body can
// stop short. `reply` resolves to {status, body} without waiting for that body.
export async function openRequest(url, requestLine, headers = {}) {
  const socket = connect(new URL(url).port, '127.0.0.1');
  await once(socket, 'connect');
  const lines = Object.entries({host: 'localhost', ...headers}).map(pair =>
    pair.join(': '),
  );
  socket.write([requestLine, ...lines, '', ''].join('\r\n'));
  const reply = new Promise(resolve => {
    let text = '';
    socket.on('data', chunk => {
      text += chunk;
      const [head, body] = text.split('\r\n\r\n');
      if (body?.endsWith('}')) {
        resolve({status: Number(head.split(' ')[1]), body: JSON.parse(body)});
        socket.destroy();
      }
    });
  });
  return {socket, reply};
}

export const startUpload = (url, {accessToken}, id, length) =>
  openRequest(url, `PUT /files/${id} HTTP/1.1`, {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/octet-stream',
    'content-length': length,
  });

export async function until(isDone) {
  while (!(await isDone())) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
}
