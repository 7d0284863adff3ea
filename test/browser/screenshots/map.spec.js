import {HOUR_MS} from '../../../src/timeUnits';
import {pressTab} from '../support/commonSteps';
import {openMap} from '../support/mapSteps';
import {WIDEST_CALLSIGN} from '../support/membershipSteps';
import {SMALL_PHONE, SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {test} from '../support/preview';

test('base map', async ({openPreview}) => {
  const map = await openMap(openPreview);
  const {capture, pressButtons, phone} = map;
  await capture('map/base-map');

  await pressButtons(/^Mara · /);
  await capture('map/member-sheet');
  await map.setControls({headingDegrees: 314});
  await pressButtons('Compass');
  await capture('map/compass');
  await pressButtons('Back', /^Teo · /);
  await capture('map/stale-member-sheet');
  await map.pressBackdrop();
  await pressButtons('Planika hut');
  await capture('map/place-sheet');
  await pressButtons('Remove Planika hut');
  await capture('map/remove-place');
  await pressButtons('Cancel');
  await map.pressBackdrop();

  await map.longPressAt(90, 210);
  await phone.getByLabel('Name', {exact: true}).fill('Upper bridge');
  await capture('map/new-place');
  await phone.getByLabel('Coordinates').fill('46,382 N 13,84 O');
  await capture('map/new-place-ambiguous');
  await phone.getByLabel('Coordinates').fill('46,382 N 13,84 E');
  await pressButtons('Send to the pack', 'Zoom out', 'Zoom out');
  await capture('map/zoomed-out');
  await pressButtons('Show my position', 'Zoom in');
  await map.dragMap([100, 300], [160, 420]);
  await capture('map/zoomed-in');
});

test('tracks, list and sharing', async ({openPreview}) => {
  const map = await openMap(openPreview);
  const {capture, pressButtons, phone} = map;
  await pressButtons('More map actions');
  await capture('map/actions');
  await phone.getByRole('radio', {name: 'Whole trip'}).click();
  await capture('map/tracks');
  await pressButtons('Hide tracks', 'More map actions', /^Members and places/);
  await capture('map/list');
  await phone.getByRole('searchbox').fill('zz');
  await capture('map/list-no-match');
  await pressButtons('Back', 'Share live');
  await capture('map/live-sharing-sheet');
  await pressButtons('Start sharing');
  await capture('map/live-sharing');
  await pressButtons(/^Stop sharing live/, 'Share my position');
  await capture('map/position-shared');

  await map.runInHost(({getMember}) => getMember('Ilka').sharePosition());
  await map.advanceTime(10_000);
  await pressTab(phone, 'Chat');
  await capture('map/bubbles');
  await map.runInHost(({getMember}) => getMember('Jonas').startSos());
  await pressButtons(/^Map$/);
  await capture('map/sos-marker');
  await pressButtons(/^SOS · Jonas/);
  await capture('map/sos-member-sheet');
});

test('grid', async ({openPreview}) => {
  const map = await openMap(openPreview);
  const {capture, pressButtons, setControls} = map;
  await pressButtons('More map actions', /^Offline maps/, 'Delete Slovenia', 'Delete', 'Back');
  await capture('map/grid');

  await setControls({hasFix: false});
  await map.advanceTime(120_000);
  await capture('map/waiting-for-fix');
  await pressButtons('Share my position');
  await capture('map/waiting-to-share');
  await pressButtons('Cancel');

  await map.runInPhone(({services}) => {
    services.location.isLocationEnabled = async () => false;
  });
  await map.advanceTime(5000);
  await capture('map/location-off');
  await setControls({permissions: {location: 'blocked'}});
  await capture('map/location-denied');
  await pressButtons('Planika hut', 'Open compass');
  await capture('map/compass-location-denied');
});

test('a member who has asked for help', async ({openPreview}) => {
  const map = await openMap(openPreview);
  await map.runInHost(({getMember}) => getMember('Jonas').sendSticker('needHelp'));
  await map.advanceTime(10_000);
  await map.capture('map/needs-help');
});

test('night', async ({openPreview}) => {
  const {capture, pressButtons, runInPhone} = await openMap(openPreview);
  await runInPhone(({services}, shiftMs) => services.clock.shiftTime(shiftMs), 13 * HOUR_MS);
  await pressButtons('Show my position');
  await capture('map/night');
});

test('no positions', async ({openPreview}) => {
  const {capture} = await openMap(openPreview, {scenario: 'alone'});
  await capture('map/no-positions');
});

test('members standing together', async ({openPreview}) => {
  const {capture, pressButtons} = await openMap(openPreview, {scenario: 'full-pack'});
  await capture('map/full-pack');
  await pressButtons('Zoom out', 'Zoom out');
  await capture('map/group');
  await pressButtons(/\+\d+$/);
  await capture('map/group-opened');
});

test('many members who need a look', async ({openPreview}) => {
  const map = await openMap(openPreview, {scenario: 'full-pack'});
  await map.runInPhone(({runtime, getPack}) =>
    runtime.core.messaging.setWatchOn({packId: getPack().id, isOn: true}),
  );
  await map.advanceTime(HOUR_MS / 2);
  await map.pressButtons('Zoom out', 'Zoom out');
  await map.capture('map/many-flagged');
});

test('small phone with large text', async ({openPreview}) => {
  const map = await openMap(openPreview, SMALL_PHONE_WITH_LARGE_TEXT);
  const {capture, pressButtons} = map;
  await capture('map/small');
  await pressButtons(/^Teo/);
  await capture('map/small-member-sheet');
  await pressButtons('Compass');
  await capture('map/small-compass');
  await pressButtons('Back', 'Add a place', 'Map centre');
  await map.phone.getByLabel('Name', {exact: true}).fill(WIDEST_CALLSIGN);
  await capture('map/small-new-place');
  await pressButtons('Send to the pack', 'Share live');
  await capture('map/small-live-sharing-sheet');
  await pressButtons('Start sharing');
  await map.setControls({permissions: {location: 'blocked'}});
  await capture('map/small-location-denied');
});

test('two SOS on a small phone', async ({openPreview}) => {
  const {capture, pressButtons, raiseEveryBanner} = await openMap(openPreview, SMALL_PHONE);
  await raiseEveryBanner();
  await capture('map/small-two-sos');
  await pressButtons('Show all notices');
  await capture('map/small-expanded-banners');
});
