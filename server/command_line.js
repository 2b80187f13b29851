import {existsSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {Command} from 'commander';
import {backUp} from './backup.js';
import {readConfig} from './config.js';
import {openDatabase} from './db/open.js';
import {OperatorError} from './errors.js';
import {afterRestore, grantPremium, resetPassword} from './operator.js';
import {startBackend} from './start.js';

const SETTINGS_HELP = `
Settings (environment variables; docs/backend.md lists them all):
  PORT, HOST     where to listen (4747, 127.0.0.1)
  DATA_DIR       the database, files and secret (a per-user folder)
  DATABASE_URL   PostgreSQL in place of SQLite; needs TOKEN_SECRET`;

const log = entry =>
  console.log(JSON.stringify({time: new Date().toISOString(), ...entry}));

async function serve({billingLocal, webDir}) {
  const config = readConfig({
    ...process.env,
    ...(billingLocal && {BILLING_LOCAL: '1'}),
  });
  const backend = await startBackend({config, webDir: resolve(webDir), log});
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, backend.stop);
  }
  console.log(`Writer Feedback Organizer is at ${backend.url}`);
  console.log(`The backend keeps its data in ${config.dataDir}`);
  if (!existsSync(join(webDir, 'index.html'))) {
    console.log('The browser app is not built, so only the API is served.');
  }
}

function readExistingConfig() {
  const config = readConfig(process.env);
  if (!config.databaseUrl && !existsSync(config.databaseFile)) {
    throw new OperatorError(
      `There is no database in ${config.dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
    );
  }
  return config;
}

async function operate(task) {
  const db = await openDatabase(readExistingConfig());
  try {
    console.log(await task(db));
  } finally {
    await db.destroy();
  }
}

export async function runCommandLine({manifest, webDir}) {
  const program = new Command(manifest.name)
    .description('Serves Writer Feedback Organizer and its backend.')
    .version(manifest.version)
    .option(
      '--billing-local',
      'accept test purchases; the same as BILLING_LOCAL=1',
    )
    .option('--web-dir <folder>', 'the built browser app', webDir)
    .addHelpText('after', SETTINGS_HELP)
    .showHelpAfterError()
    .action(serve);
  program
    .command('grant-premium')
    .description('give an account premium')
    .argument('<account>', 'its e-mail address or id')
    .option('--until <day>', 'end at 00:00 UTC on this day, such as 2030-01-31')
    .action((account, {until}) =>
      operate(db => grantPremium(db, account, until)),
    );
  program
    .command('reset-password')
    .description('give an account a new random password and sign it out')
    .argument('<email>', 'its e-mail address')
    .action(email => operate(db => resetPassword(db, email)));
  program
    .command('backup')
    .description('copy the database and the files into a new folder')
    .argument('<folder>', 'the folder to make')
    .action(async folder =>
      console.log(await backUp(readExistingConfig(), resolve(folder))),
    );
  program
    .command('after-restore')
    .description('end all sign-ins, and make devices send their rows again')
    .action(() => operate(afterRestore));

  try {
    await program.parseAsync();
  } catch (error) {
    // A failed system call names its own cause, such as a read-only folder.
    if (!(error instanceof OperatorError || error.syscall)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
