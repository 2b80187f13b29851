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

// A public server behind a proxy also has loopback peers, hence the headers.
export const isFromThisMachine = ({socket, headers}) =>
  isLoopback(socket.remoteAddress) &&
  !Object.keys(headers).some(name => PROXY_HEADER.test(name));

export const readLocalReceipt = ({receipt}, userId) =>
  ownPurchase(userId, ANSWERS[receiptName.parse(receipt)]);
