// Runs every check, even after one fails, and ends with the totals. `--all` adds
// a phone bundle and Firefox.
import {exec} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {getBrowser} from './get_browser.mjs';
import {readJson, ROOT} from './shell.mjs';

const reports = mkdtempSync(path.join(os.tmpdir(), 'test-reports-'));
const playwrightFile = path.join(reports, 'playwright.json');

// One worker for each, since two that start with no cache compile the same files.
function jestStep(...projects) {
  const file = path.join(reports, `${projects[0]}.json`);
  return {
    name: `Jest as ${projects.join(' and ')}`,
    command: `npx jest --maxWorkers=1 --workerIdleMemoryLimit=1500MB --json --outputFile="${file}" --selectProjects ${projects.join(' ')}`,
    count() {
      const report = readJson(file);
      return (
        report && [
          report.numPassedTests,
          report.numFailedTests + report.numRuntimeErrorTestSuites,
        ]
      );
    },
  };
}

function countPlaywright() {
  const stats = readJson(playwrightFile)?.stats;
  return stats && [stats.expected, stats.unexpected];
}

// The steps of one stage run side by side. A `count` gives `[passed, failed]`.
const STAGES = [
  [
    {name: 'Lint', command: 'npm run --silent lint'},
    {name: 'Build', command: 'npm run --silent build'},
    {
      name: 'Phones',
      command: 'node scripts/check_phones.mjs android',
      isExtra: true,
    },
    jestStep('node'),
    jestStep('ios', 'android'),
  ],
  [
    {
      name: 'Playwright',
      command: 'npx playwright test --reporter=list,json',
      count: countPlaywright,
    },
    {
      name: 'Firefox',
      command: 'node e2e/firefox.js',
      count: isOk => [Number(isOk), 0],
      isExtra: true,
    },
  ],
];

const total = {passed: 0, failed: 0};
const failedSteps = [];

async function runStep({name, command, count}) {
  const start = Date.now();
  const env = {...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: playwrightFile};
  const [isOk, output] = await new Promise(resolve =>
    exec(command, {cwd: ROOT, env, maxBuffer: Infinity}, (error, ...streams) =>
      resolve([!error, streams.join('')]),
    ),
  );
  const seconds = Math.round((Date.now() - start) / 1000);
  console.log(`\n== ${name} (${seconds} s)\n${output}`);
  const [passed, failed] = count?.(isOk) ?? [0, 0];
  total.passed += passed;
  if (!isOk) {
    // A step that fails with no failed test to show for it counts as one.
    total.failed += Math.max(failed, 1);
    failedSteps.push(name);
  }
}

getBrowser();
for (const stage of STAGES) {
  const steps = stage.filter(
    step => !step.isExtra || process.argv.includes('--all'),
  );
  console.log(`Running ${steps.map(step => step.name).join(', ')}…`);
  await Promise.all(steps.map(runStep));
}
rmSync(reports, {recursive: true});

if (failedSteps.length > 0) {
  console.log(`\nFailed: ${failedSteps.join(', ')}`);
  process.exitCode = 1;
}
console.log(`\n${total.passed} passed, ${total.failed} failed`);
