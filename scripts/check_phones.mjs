// Runs the parts of a phone build that need neither Xcode nor the Android SDK.
// Each platform takes minutes, so naming one as the argument checks only that one.
import assert from 'node:assert/strict';
import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {ROOT, readJson, run} from './shell.mjs';

// The file that shows that a package has native code for a platform.
const BUILD_FILES = {
  ios: /^[^/]+\.podspec$/,
  android: /^android\/build\.gradle/,
};
const HERMESC_FOLDERS = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

const output = mkdtempSync(path.join(os.tmpdir(), 'phone-build-'));
process.on('exit', () => rmSync(output, {recursive: true}));

const mustRun = command => assert(run(command), `Failed: ${command}`);

function hasNativeCode(name, platform) {
  const folder = path.join(ROOT, 'node_modules', name);
  const files = readdirSync(folder);
  if (files.includes('android')) {
    const inAndroid = readdirSync(path.join(folder, 'android'));
    files.push(...inAndroid.map(file => `android/${file}`));
  }
  return files.some(file => BUILD_FILES[platform].test(file));
}

function checkAutolinking(platform) {
  const file = path.join(output, 'config.json');
  mustRun(`npx react-native config --platform ${platform} > "${file}"`);
  const {dependencies, project} = readJson(file);
  assert(project[platform], `No ${platform} project was found`);
  const linked = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
  const native = Object.keys(readJson('package.json').devDependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name, platform),
  );
  assert.deepEqual(linked.sort(), native.sort());
  console.log(`${linked.length} native libraries are linked`);
}

function generateCode(platform) {
  const folder = path.join(output, platform);
  mustRun(
    `npx react-native codegen --platform ${platform} --outputPath "${folder}"`,
  );
}

function compileBundle(platform) {
  const bundle = path.join(output, `${platform}.js`);
  mustRun(
    `npx react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output "${bundle}"`,
  );
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log('Not compiled: on Linux, hermesc is built only for x86-64');
    return;
  }
  const hermesc = path.join(
    ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_FOLDERS[process.platform],
    'hermesc',
  );
  mustRun(`"${hermesc}" -O0 -w -emit-binary -out "${bundle}.hbc" "${bundle}"`);
}

const [, , only] = process.argv;
for (const platform of only ? [only] : Object.keys(BUILD_FILES)) {
  console.log(`\n== ${platform}`);
  checkAutolinking(platform);
  generateCode(platform);
  compileBundle(platform);
}
