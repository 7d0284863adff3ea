import fs from 'node:fs';
import path from 'node:path';
import {parseStringPromise} from 'xml2js';

import {dependencies, version} from '../../package.json';
import {recordAdapterUsage} from './adapterUsage';

const PROJECT_ROOT = path.join(__dirname, '../..');
const MAIN_DIRECTORY = path.join(PROJECT_ROOT, 'android/app/src/main');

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
let usage;

/** Returns the permissions that the app has on every Android version. */
const listDeclaredPermissions = () =>
  manifest['uses-permission']
    .filter(({$: attributes}) => !attributes['tools:node'] && !attributes['android:maxSdkVersion'])
    .map(getName);

beforeAll(async () => {
  manifest = await readXml('AndroidManifest.xml');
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
  ['app.notifee.core.ForegroundService', 'connectedDevice', 'CONNECTED_DEVICE'],
  ['com.asterinet.react.bgactions.RNBackgroundActionsTask', 'connectedDevice', 'CONNECTED_DEVICE'],
  ['com.asterinet.react.bgactions.RNBackgroundActionsTask', 'location', 'LOCATION'],
])('allows %s to run with the type %s', (name, type, permissionSuffix) => {
  const service = manifest.application[0].service.find(element => getName(element) === name);

  expect(service.$['android:foregroundServiceType'].split('|')).toContain(type);
  expect(listDeclaredPermissions()).toContain(
    `android.permission.FOREGROUND_SERVICE_${permissionSuffix}`,
  );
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

test('contains each resource that the adapters name', () => {
  const {smallIcon, sound} = usage.sosNotification.android;
  const {taskIcon} = usage.trackingOptions;

  const references = [`drawable/${smallIcon}`, `raw/${sound}`, `${taskIcon.type}/${taskIcon.name}`];

  expect(listResources()).toEqual(expect.arrayContaining(references));
});

test('natively creates the channel that SOS notifications use', () => {
  const {channelId} = usage.sosNotification.android;

  expect(readText('java/app/ridgecall/SosChannel.kt')).toContain(`SOS_CHANNEL_ID = "${channelId}"`);
});

test('has the version of package.json', () => {
  expect(readText('../../build.gradle')).toContain(`versionName "${version}"`);
});
