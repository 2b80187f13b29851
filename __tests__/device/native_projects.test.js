import fs from 'node:fs';
import path from 'node:path';
import snakeCase from 'lodash/snakeCase';
import app from '../../app.json';
import {devDependencies, version} from '../../package.json';
import {MENU_SYMBOLS} from '../../src/components/cells/menu_symbols';

const APP_ID = 'app.writerfeedback.organizer';

// Without comments, and without the space between tags.
const read = file =>
  fs
    .readFileSync(path.join(__dirname, '../..', file), 'utf8')
    .replace(/<!--.*?-->/gs, '')
    .replace(/>\s+</g, '><');
const findAll = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => match[1]);

test('app.json has the version of package.json', () => {
  expect(app.version).toBe(version);
});

describe('the Android project', () => {
  const main = 'android/app/src/main';
  const manifest = read(`${main}/AndroidManifest.xml`);
  const gradle = read('android/app/build.gradle');

  test('has the name, id and version of the app', () => {
    expect(read(`${main}/res/values/strings.xml`)).toContain(app.displayName);
    expect(gradle).toContain(`applicationId "${APP_ID}"`);
    expect(gradle).toContain(`versionName "${version}"`);
  });

  test('asks only for the network and what the keystore needs, whatever the libraries add', () => {
    const permissions = text =>
      findAll(text, /"android\.permission\.(\w+)"\s*\/>/g);
    const removed = findAll(
      manifest,
      /permission\.(\w+)" tools:node="remove"/g,
    );
    const merged = Object.keys(devDependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(file => fs.existsSync(path.join(__dirname, '../..', file)))
      .flatMap(file => permissions(read(file)))
      .concat(permissions(manifest));

    expect(merged).toContain('WRITE_EXTERNAL_STORAGE');
    expect(new Set(merged.filter(name => !removed.includes(name)))).toEqual(
      new Set([
        'INTERNET',
        'ACCESS_NETWORK_STATE',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
      ]),
    );
  });

  test('finds viewers and takes its links, with no provider of its own', () => {
    expect(manifest).toMatch(/<queries>.*action\.VIEW.*"\*\/\*".*<\/queries>/);
    expect(manifest).toMatch(
      /BROWSABLE" \/><data android:scheme="writerfeedback"/,
    );
    expect(manifest).not.toContain('<provider');
  });

  test('backs up the database and not the tokens', () => {
    expect(manifest).toContain('android:allowBackup="true"');
    const rules = findAll(manifest, /"@(xml\/\w+)"/g);
    expect(rules).toHaveLength(2);
    for (const name of rules) {
      const text = read(`${main}/res/${name}.xml`);
      const domains = findAll(text, /<include domain="(\w+)"/g);
      expect(domains).toContain('database');
      expect(domains).not.toContain('sharedpref');
    }
  });

  test('uses a Kotlin for which AsyncStorage knows the KSP plugin', () => {
    const [kotlin] = findAll(
      read('android/build.gradle'),
      /kotlinVersion = "(.+)"/g,
    );
    const config = read(
      'node_modules/@react-native-async-storage/async-storage/android/config.gradle',
    );
    expect(findAll(config, /"([\d.]+)-[\d.]+",/g)).toContain(kotlin);
  });

  test('has a drawable for each icon that a menu has on iOS, and no other', () => {
    const drawn = fs
      .readdirSync(path.join(__dirname, '../..', main, 'res/drawable'))
      .filter(name => name.startsWith('menu_'));
    expect(drawn).toEqual(
      Object.keys(MENU_SYMBOLS).map(icon => `menu_${snakeCase(icon)}.xml`),
    );
  });
});

describe('the iOS project', () => {
  const folder = `ios/${app.name}`;
  const info = read(`${folder}/Info.plist`);
  const project = read(`${folder}.xcodeproj/project.pbxproj`);

  test('has the name, id and version of the app', () => {
    expect(info).toContain(`DisplayName</key><string>${app.displayName}<`);
    const setting = name =>
      findAll(project, new RegExp(`${name} = (.*);`, 'g'));
    expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([APP_ID, APP_ID]);
    expect(setting('MARKETING_VERSION')).toEqual([version, version]);
  });

  test('gives the one reason that the App Store asks for', () => {
    expect(findAll(info, /<key>(\w+)UsageDescription/g)).toEqual([
      'NSPhotoLibrary',
    ]);
  });

  test('lists the icon fonts, takes its links and keeps to HTTPS', () => {
    expect(findAll(info, /(\w+)\.ttf/g)).toEqual(['Ionicons', 'Lucide']);
    expect(info).toContain('URLSchemes</key><array><string>writerfeedback<');
    expect(info).toContain('NSAllowsArbitraryLoads</key><false/>');
  });

  test('ships a privacy manifest with a reason for each API, and no tracking', () => {
    const privacy = read(`${folder}/PrivacyInfo.xcprivacy`);
    const withReason =
      /APICategory(\w+)<\/string><key>\w+<\/key><array><string>/g;
    expect(findAll(privacy, withReason).sort()).toEqual([
      'DiskSpace',
      'FileTimestamp',
      'SystemBootTime',
      'UserDefaults',
    ]);
    expect(privacy).not.toContain('Tracking</key><true/>');
    expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
  });
});
