import fs from 'node:fs';
import path from 'node:path';
import {parseStringPromise} from 'xml2js';

import {dependencies, expo, version} from '../../package.json';
import {recordAdapterUsage} from './adapterUsage';

const PROJECT_ROOT = path.join(__dirname, '../..');
const MAIN_DIRECTORY = path.join(PROJECT_ROOT, 'android/app/src/main');
const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/ridgecall-system/android/src/main');

const readText = file => fs.readFileSync(path.resolve(MAIN_DIRECTORY, file), 'utf8');
const readXml = file => parseStringPromise(readText(file), {explicitRoot: false});
const getName = element => element.$['android:name'];
const listFiles = directory =>
  fs.readdirSync(directory, {recursive: true}).map(file => path.join(directory, file));

const XML_FILES = listFiles(path.dirname(MAIN_DIRECTORY)).filter(file => file.endsWith('.xml'));

/** Returns the app's resources in the form `type/name`. */
const listResources = () =>
  listFiles(path.join(MAIN_DIRECTORY, 'res')).flatMap(file => {
    const [directoryType] = path.basename(path.dirname(file)).split('-');
    if (directoryType !== 'values') {
      return [`${directoryType}/${path.parse(file).name}`];
    }
    const definitions = readText(file).matchAll(/<(color|string|style) name="(\w+)"/g);
    return [...definitions].map(([, type, name]) => `${type}/${name}`);
  });

const listLibraryPermissions = async () => {
  const files = Object.keys(dependencies)
    .map(name =>
      path.join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(file => fs.existsSync(file));
  const manifests = await Promise.all(files.map(readXml));
  return manifests.flatMap(library => library['uses-permission'] ?? []).map(getName);
};

let manifest;
let moduleManifest;
let usage;

/** Returns the permissions that the app has on every Android version. */
const listDeclaredPermissions = () =>
  manifest['uses-permission']
    .filter(({$: attributes}) => !attributes['tools:node'] && !attributes['android:maxSdkVersion'])
    .map(getName);

beforeAll(async () => {
  manifest = await readXml('AndroidManifest.xml');
  moduleManifest = await readXml(path.join(MODULE_DIRECTORY, 'AndroidManifest.xml'));
  usage = await recordAdapterUsage('android');
});

test.each(XML_FILES.map(file => path.relative(MAIN_DIRECTORY, file)))('%s parses', async file => {
  await expect(readXml(file)).resolves.toBeTruthy();
});

test('declares each permission that the adapters request', () => {
  expect(usage.permissions).toHaveLength(7);
  expect(listDeclaredPermissions()).toEqual(expect.arrayContaining(usage.permissions));
});

test("declares or removes each permission in a library's manifest", async () => {
  const listedPermissions = manifest['uses-permission'].map(getName);

  expect(listedPermissions).toEqual(expect.arrayContaining(await listLibraryPermissions()));
});

test.each([
  ['connectedDevice', 'CONNECTED_DEVICE'],
  ['location', 'LOCATION'],
])('allows the service to run with the type %s', (type, permissionSuffix) => {
  const [service] = moduleManifest.application[0].service;

  expect(service.$['android:foregroundServiceType'].split('|')).toContain(type);
  expect(listDeclaredPermissions()).toContain(
    `android.permission.FOREGROUND_SERVICE_${permissionSuffix}`,
  );
});

test('resumes the service after a reboot and an update', () => {
  const [receiver] = moduleManifest.application[0].receiver;

  expect(receiver['intent-filter'][0].action.map(getName)).toEqual([
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
  ]);
  expect(listDeclaredPermissions()).toContain('android.permission.RECEIVE_BOOT_COMPLETED');
});

test("has the class of each component in the module's manifest", () => {
  const {service, receiver} = moduleManifest.application[0];
  const expectedFiles = [...service, ...receiver].map(element => `${getName(element).slice(1)}.kt`);

  const files = fs.readdirSync(path.join(MODULE_DIRECTORY, 'java/app/ridgecall/system'));

  expect(files).toEqual(expect.arrayContaining(expectedFiles));
});

test('may show an SOS over the lock screen', () => {
  expect(listDeclaredPermissions()).toContain('android.permission.USE_FULL_SCREEN_INTENT');
});

test.each(['VIEW', 'SEND'])('accepts a GPX file through the action %s', action => {
  const filters = manifest.application[0].activity[0]['intent-filter'];

  const filter = filters.find(({action: [element]}) => getName(element).endsWith(action));

  expect(filter.data.map(data => data.$['android:mimeType'])).toContain('application/gpx+xml');
});

test('has the scheme without which expo-sharing reports no shared file', () => {
  expect(listResources()).toContain('string/share_into_scheme');
});

test('compiles each patched Expo package, whose prebuilt library lacks the patch', () => {
  const patchFiles = fs.readdirSync(path.join(PROJECT_ROOT, 'patches'));

  const packageNames = patchFiles
    .filter(file => file.startsWith('expo-'))
    .map(file => file.split('+')[0]);

  expect(expo.autolinking.android.buildFromSource).toEqual(packageNames);
});

test('targets an API level below 37, from which a resumed service cannot play the alarm', () => {
  const versions = readText(
    path.join(PROJECT_ROOT, 'node_modules/react-native/gradle/libs.versions.toml'),
  );

  const [, targetLevel] = versions.match(/^targetSdk = "(\d+)"/m);

  expect(Number(targetLevel)).toBeLessThan(37);
});

test('can query for a dialer', () => {
  const schemes = manifest.queries[0].intent.map(intent => intent.data[0].$['android:scheme']);

  expect(schemes).toContain('tel');
});

test('disables backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])('excludes all data from %s', async transport => {
  const rulesResource = manifest.application[0].$['android:dataExtractionRules'];

  const rules = await readXml(`${rulesResource.replace('@', 'res/')}.xml`);

  const domains = rules[transport][0].exclude.map(rule => rule.$.domain);
  expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

test('contains each resource that its XML files reference', () => {
  const references = XML_FILES.flatMap(file => readText(file).match(/(?<=@)\w+\/\w+/g) ?? []);
  // AppCompat defines the resources with the prefix abc_.
  const appReferences = references.filter(reference => !reference.includes('/abc_'));

  expect(listResources()).toEqual(expect.arrayContaining(appReferences));
});

test('contains the icon that notifications name', () => {
  expect(listResources()).toContain(`drawable/${usage.sosNotification.android.smallIcon}`);
});

test('has the version of package.json', () => {
  expect(readText('../../build.gradle')).toContain(`versionName "${version}"`);
});
