import * as z from 'zod';
import {isLoopback} from '../loopback.js';
import {ownPurchase} from './purchases.js';

const ANSWERS = {
  premium: {},
  expired: {endsAt: 0},
  refunded: {state: 'refunded'},
};
const receiptName = z.enum(Object.keys(ANSWERS));
const PROXY_HEADER = /^(forwarded|x-forwarded-.*|x-real-ip|via)$/;

function namesThisServer({socket, headers}) {
  const [, name, port = 80] = /^(.*?)(?::(\d+))?$/.exec(headers.host ?? '');
  return isLoopback(name.toLowerCase()) && Number(port) === socket.localPort;
}

// A proxy is a loopback peer too. One that adds no headers still shows: it
// passes on the address that its client used, in Host or in a browser's Origin,
// or it speaks HTTP/1.0, as nginx does unless told otherwise.
export function isFromThisMachine({raw, socket, headers}) {
  const ownOrigin = `http://${headers.host}`;
  return (
    isLoopback(socket.remoteAddress) &&
    !Object.keys(headers).some(name => PROXY_HEADER.test(name)) &&
    namesThisServer({socket, headers}) &&
    (headers.origin ?? ownOrigin) === ownOrigin &&
    raw.httpVersion !== '1.0'
  );
}

export const readLocalReceipt = ({receipt}, userId) =>
  ownPurchase(userId, ANSWERS[receiptName.parse(receipt)]);
