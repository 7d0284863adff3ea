import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';

import {version} from '../../package.json';
import {recordAdapterUsage} from './adapterUsage';
import {LOCATION_ACCURACY_PERMISSION, NOTIFICATION_PERMISSION} from './mocks/systemPermissions';

const IOS_DIRECTORY = path.join(__dirname, '../../ios');

// The react-native-permissions handler of each permission, and the texts that it requires.
const PERMISSION_REQUIREMENTS = {
  'ios.permission.BLUETOOTH': {
    handler: 'Bluetooth',
    keys: ['NSBluetoothAlwaysUsageDescription', 'NSBluetoothPeripheralUsageDescription'],
  },
  'ios.permission.CAMERA': {handler: 'Camera', keys: ['NSCameraUsageDescription']},
  'ios.permission.LOCATION_WHEN_IN_USE': {
    handler: 'LocationWhenInUse',
    keys: ['NSLocationWhenInUseUsageDescription'],
  },
  'ios.permission.MICROPHONE': {handler: 'Microphone', keys: ['NSMicrophoneUsageDescription']},
  [LOCATION_ACCURACY_PERMISSION]: {
    handler: 'LocationAccuracy',
    keys: ['NSLocationTemporaryUsageDescriptionDictionary'],
  },
  [NOTIFICATION_PERMISSION]: {handler: 'Notifications', keys: []},
};

const getPath = (...segments) => path.join(IOS_DIRECTORY, ...segments);
const readText = (...segments) => fs.readFileSync(getPath(...segments), 'utf8');
const isMissing = file => !fs.existsSync(getPath(file));

const infoPlist = plist.parse(readText('Ridgecall/Info.plist'));
const project = xcode.project(getPath('Ridgecall.xcodeproj/project.pbxproj')).parseSync();
const {objects} = project.hash.project;

// The parser stores each object's comment as a string beside it.
const listObjects = type => Object.values(objects[type]).filter(value => value.isa);
const getFilePath = fileReference => fileReference.path.replaceAll('"', '');

const listBuildPhaseFiles = type =>
  listObjects(type)[0].files.flatMap(({value: buildFileId}) => {
    const {fileRef} = objects.PBXBuildFile[buildFileId];
    const ids = objects.PBXVariantGroup[fileRef]?.children.map(child => child.value) ?? [fileRef];
    return ids.map(id => getFilePath(objects.PBXFileReference[id]));
  });

let usage;

beforeAll(async () => {
  usage = await recordAdapterUsage('ios');
});

describe('the Xcode project', () => {
  test('references only files that exist', () => {
    const files = listObjects('PBXFileReference')
      .filter(reference => reference.sourceTree === '"<group>"')
      .map(getFilePath);
    // `pod install` adds references to untracked files in this directory.
    const trackedFiles = files.filter(file => !file.includes('Target Support Files'));

    expect(trackedFiles).toContain('Ridgecall/Info.plist');
    expect(trackedFiles.filter(isMissing)).toEqual([]);
  });

  test('compiles the scene delegate that Info.plist names', () => {
    const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;
    const [configuration] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [, className] = configuration.UISceneDelegateClassName.split('.');

    expect(listBuildPhaseFiles('PBXSourcesBuildPhase')).toContain(`Ridgecall/${className}.swift`);
  });

  test('bundles the sound of SOS notifications', () => {
    const {sound} = usage.sosNotification.ios;

    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toContain(`Ridgecall/${sound}`);
  });

  test.each(['Debug', 'Release'])('has the version of package.json in %s', configuration => {
    expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(version);
  });
});

describe('each permission that the adapters request', () => {
  const listRequirements = () => usage.permissions.map(name => PERMISSION_REQUIREMENTS[name]);

  test('has its usage descriptions', () => {
    const keys = listRequirements().flatMap(requirement => requirement.keys);

    expect(keys.filter(key => !infoPlist[key])).toEqual([]);
  });

  test('has a handler in the Podfile, which lists no other', () => {
    const [, handlerList] = readText('Podfile').match(/setup_permissions\(\[(.*?)\]\)/s);

    const expectedHandlers = listRequirements().map(requirement => requirement.handler);

    expect(new Set(handlerList.match(/\w+/g))).toEqual(new Set(expectedHandlers));
  });
});

describe.each(infoPlist.CFBundleLocalizations)('the localization %s', language => {
  const stringsFile = `Ridgecall/${language}.lproj/InfoPlist.strings`;

  test('translates each usage description', () => {
    const descriptionKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
    const expectedKeys = [...descriptionKeys, usage.precisionPurposeKey];

    const entries = [...readText(stringsFile).matchAll(/^"(\w+)" = "[^"]+";$/gm)];

    expect(entries.map(([, key]) => key)).toEqual(expectedKeys);
  });

  test('is bundled', () => {
    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toContain(stringsFile);
  });
});

test('declares the background modes of the alarm, the radio and location, and no other', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'bluetooth-central', 'location']);
});

test('explains the purpose for which the adapter requests precise location', () => {
  const purposes = infoPlist.NSLocationTemporaryUsageDescriptionDictionary;

  expect(Object.keys(purposes)).toEqual([usage.precisionPurposeKey]);
});

test('opens the type that it declares for GPX files', () => {
  const [declaration] = infoPlist.UTImportedTypeDeclarations;

  expect(declaration.UTTypeTagSpecification['public.filename-extension']).toEqual(['gpx']);
  expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
    declaration.UTTypeIdentifier,
  ]);
});

test('stores the database in the directory that is excluded from backup', () => {
  expect(infoPlist.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
});

test('needs no entitlement that Apple must approve', () => {
  const entitlementsFile = project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', 'Release');

  const entitlements = plist.parse(readText(entitlementsFile));

  expect(entitlements).toEqual({'com.apple.developer.usernotifications.time-sensitive': true});
});

test('registers the icon font', () => {
  const fontDirectory = '../node_modules/@react-native-vector-icons/material-design-icons/fonts';

  expect(infoPlist.UIAppFonts).toEqual(fs.readdirSync(getPath(fontDirectory)));
});

test.each(['AppIcon.appiconset', `${infoPlist.UILaunchScreen.UIImageName}.imageset`])(
  'contains the images of %s',
  assetName => {
    const directory = `Ridgecall/Images.xcassets/${assetName}`;

    const {images} = JSON.parse(readText(directory, 'Contents.json'));

    expect(images.map(image => `${directory}/${image.filename}`).filter(isMissing)).toEqual([]);
  },
);
