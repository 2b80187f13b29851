import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {startServer} from '../support/server.js';
import {clientOf} from '../support/server_client.js';
import {refusal} from '../support/server_cluster.js';
import {openRequest} from '../support/server_socket.js';

const RECEIPT = JSON.stringify({store: 'local', receipt: 'premium'});

let server;
let port;
beforeAll(async () => {
  server = await startServer();
  port = new URL(server.url).port;
});
afterAll(() => server.stop());

// Resolves to the status of the purchase, then that of a pull.
async function buyWith(headers, version = 'HTTP/1.1') {
  const account = await server.register();
  const {socket, reply} = await openRequest(
    server.url,
    `POST /billing/verify ${version}`,
    {
      authorization: `Bearer ${account.accessToken}`,
      'content-type': 'application/json',
      'content-length': RECEIPT.length,
      ...Object.fromEntries(
        Object.entries(headers).map(([name, value]) => [
          name,
          value.replace('PORT', port),
        ]),
      ),
    },
  );
  socket.write(RECEIPT);
  return [(await reply).status, (await account.pull()).status];
}

test.each([
  {host: 'localhost:PORT'},
  {host: '[::1]:PORT'},
  {host: 'localhost:PORT', origin: 'http://localhost:PORT'},
  {host: '127.0.0.1:PORT', origin: 'http://127.0.0.1:PORT'},
])('takes a test purchase with %j', async headers => {
  expect(await buyWith(headers)).toEqual([200, 200]);
});

test.each([
  {host: 'feedback.example'},
  {host: 'feedback.example:PORT'},
  {host: 'localhost.example:PORT'},
  {host: 'localhost'},
  {host: '127.0.0.1:PORT', origin: 'https://feedback.example'},
  {host: '127.0.0.1:PORT', origin: 'null'},
])('refuses a test purchase with %j', async headers => {
  expect(await buyWith(headers)).toEqual([501, 402]);
});

test("refuses a test purchase as nginx's defaults pass it on", async () => {
  const headers = {host: '127.0.0.1:PORT', connection: 'close'};
  expect(await buyWith(headers, 'HTTP/1.0')).toEqual([501, 402]);
});

test('refuses a test purchase through a proxy that changes nothing', async () => {
  const sockets = [];
  const proxy = createServer(socket => {
    const onward = connect(port, '127.0.0.1');
    sockets.push(socket, onward);
    socket.pipe(onward).pipe(socket);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const client = clientOf(() => `http://127.0.0.1:${proxy.address().port}`);
  const reply = await (await client.register()).buy('premium');
  sockets.forEach(socket => socket.destroy());
  proxy.close();
  expect(refusal(reply)).toBe('501 not_configured');
});
