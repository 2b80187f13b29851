#!/usr/bin/env node
import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {runCommandLine} from './command_line.js';

const inPackage = path => fileURLToPath(new URL(`../${path}`, import.meta.url));

await runCommandLine({
  manifest: JSON.parse(readFileSync(inPackage('package.json'), 'utf8')),
  webDir: inPackage('dist/web'),
});
