import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {TEST_ENV} from './server.js';
import {clientOf} from './server_client.js';

export const BIN = join(__dirname, '../../server/bin.js');

// Runs the command line. `exited` resolves to {code, output}.
export function runBin(args, env) {
  const child = spawn(process.execPath, [BIN, ...args], {env});
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  return {
    child,
    exited: once(child, 'close').then(([code]) => ({code, output})),
  };
}

// The backend as a process of its own, for tests that signal it.
export async function spawnServer(env, args = []) {
  const {child, exited} = runBin(args, {...TEST_ENV, ...env});
  const [greeting] = await Promise.race([
    once(child.stdout, 'data'),
    exited.then(({output}) => Promise.reject(new Error(output))),
  ]);
  const [url] = String(greeting).match(/http:\S+/);
  return {
    ...clientOf(() => url),
    url,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
