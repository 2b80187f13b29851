import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

// Runs a command in the project's root, and says whether it succeeded. It goes
// through the shell because npm and npx are batch files on Windows.
export function run(command, env) {
  const {status} = spawnSync(command, {
    cwd: ROOT,
    env: {...process.env, ...env},
    shell: true,
    stdio: 'inherit',
  });
  return status === 0;
}

// Returns undefined when there is no such file.
export function readJson(name) {
  const file = path.resolve(ROOT, name);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined;
}
