// Runs every check, even after one fails, and ends with the totals.
import {mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {getBrowser} from './get_browser.mjs';
import {readJson, run} from './shell.mjs';

const reports = mkdtempSync(path.join(os.tmpdir(), 'test-reports-'));

function jest() {
  const file = path.join(reports, 'jest.json');
  const isOk = run(`npx jest --json --outputFile="${file}"`);
  const report = readJson(file);
  return {
    isOk,
    passed: report?.numPassedTests,
    failed: report && report.numFailedTests + report.numRuntimeErrorTestSuites,
  };
}

function playwright() {
  const file = path.join(reports, 'playwright.json');
  const isOk =
    getBrowser() &&
    run('npx playwright test --reporter=list,json', {
      PLAYWRIGHT_JSON_OUTPUT_FILE: file,
    });
  const stats = readJson(file)?.stats;
  return {isOk, passed: stats?.expected, failed: stats?.unexpected};
}

const STEPS = {
  Lint: () => ({isOk: run('npm run --silent lint')}),
  Jest: jest,
  Build: () => ({isOk: run('npm run --silent build')}),
  Playwright: playwright,
};

const total = {passed: 0, failed: 0};
const failedSteps = [];
for (const [name, step] of Object.entries(STEPS)) {
  console.log(`\n== ${name}`);
  const {isOk, passed = 0, failed = 0} = step();
  total.passed += passed;
  if (!isOk) {
    // A step that fails with no failed test to show for it counts as one.
    total.failed += Math.max(failed, 1);
    failedSteps.push(name);
  }
}
rmSync(reports, {recursive: true});

if (failedSteps.length > 0) {
  console.log(`\nFailed: ${failedSteps.join(', ')}`);
  process.exitCode = 1;
}
console.log(`\n${total.passed} passed, ${total.failed} failed`);
