import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {chmod, cp, mkdir, mkdtemp, rename, rm} from 'node:fs/promises';
import {basename, dirname, join} from 'node:path';
import {promisify} from 'node:util';
import Database from 'better-sqlite3';
import {OperatorError} from './errors.js';

const URL_WITH_PASSWORD = /^(\w+:\/\/[^:@/]*):([^/]*)(@.*)$/;

// Neither copy goes through `openDatabase`, which would migrate the database
// that a backup before an upgrade is meant to keep as it is.
async function copySqlite({databaseFile}, folder) {
  const copy = join(folder, basename(databaseFile));
  const database = new Database(databaseFile, {fileMustExist: true});
  try {
    database.prepare('vacuum into ?').run(copy);
  } finally {
    database.close();
  }
  await chmod(copy, 0o600);
}

async function dumpPostgres({databaseUrl}, folder) {
  const dump = join(folder, 'backend.dump');
  // Other users can see a program's arguments, but not its environment.
  const password = URL_WITH_PASSWORD.exec(databaseUrl)?.[2];
  const url = databaseUrl.replace(URL_WITH_PASSWORD, '$1$3');
  await promisify(execFile)(
    'pg_dump',
    ['--format=custom', '--no-password', `--file=${dump}`, `--dbname=${url}`],
    {
      env: {
        ...process.env,
        ...(password && {PGPASSWORD: decodeURIComponent(password)}),
      },
    },
  ).catch(error => {
    throw new Error(error.stderr?.trim() || 'pg_dump could not be run.');
  });
  await chmod(dump, 0o600);
}

// Leaves out uploads in progress, and what the running backend has just erased.
const copyFiles = ({filesDir}, folder) =>
  cp(filesDir, join(folder, basename(filesDir)), {
    recursive: true,
    filter: path => path !== join(filesDir, 'incoming') && existsSync(path),
  });

// The folder gets its name only once it is whole.
export async function backUp(config, folder) {
  if (existsSync(folder)) {
    throw new OperatorError(`${folder} already exists. Name a new folder.`);
  }
  if (!existsSync(config.filesDir)) {
    throw new OperatorError(
      `There is no folder ${config.filesDir}. Set DATA_DIR as the server has it.`,
    );
  }
  await mkdir(dirname(folder), {recursive: true});
  const unfinished = await mkdtemp(`${folder}.unfinished-`);
  try {
    // The database comes first, so that each uploaded row in it has its bytes.
    await (config.databaseUrl ? dumpPostgres : copySqlite)(config, unfinished);
    await copyFiles(config, unfinished);
    await rename(unfinished, folder);
  } catch (error) {
    await rm(unfinished, {recursive: true, force: true});
    throw new OperatorError(`No backup was made: ${error.message}`);
  }
  return `The backup is in ${folder}`;
}
