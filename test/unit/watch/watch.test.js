import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../src/timeUnits';
import {getNextMorning} from '../../../src/watch/snoozes';
import {APP_PHONE} from '../../support/appPhone';
import {makeLockable} from '../../support/lockablePhones';
import {createTestPack} from '../../support/testWorld';
import {
  chooseSharing,
  getTrailPosition,
  listWatchNotices,
  movePhones,
  pressNotificationButton,
  startSharedTrip,
} from '../../support/watchSteps';

const WALKING_M_PER_MINUTE = 60;
const DRIVING_M_PER_MINUTE = 900;

const createPack = (options = {}) => createTestPack({memberCount: 3, type: APP_PHONE, ...options});

const startTrip = async options => startSharedTrip(await createPack(options));

const travel = async (world, phones, {minuteCount, mPerMinute = WALKING_M_PER_MINUTE}) => {
  for (let minute = 1; minute <= minuteCount; minute++) {
    movePhones(phones, minute * mPerMinute);
    await world.advanceTime(MINUTE_MS);
  }
};

const silencePhones = async (world, phones, minuteCount) => {
  phones.forEach(phone => phone.radio.setInRange(false));
  await world.advanceTime(minuteCount * MINUTE_MS);
};

const CLEO_NOT_HEARD = expect.stringMatching(/^Cleo in Ridge: Not heard for/);

describe('a silent member', () => {
  test.each(['ios', 'android'])('is reported within 25 minutes on a locked %s phone', async os => {
    const world = await startTrip({type: makeLockable(APP_PHONE, {os})});
    world.ana.runtime.setLocked(true);

    await silencePhones(world, [world.cleo], 25);

    expect(listWatchNotices(world.ana)).toEqual([CLEO_NOT_HEARD]);
  });

  test('is reported once, also across a restart, and again when heard', async () => {
    const world = await startTrip();
    await silencePhones(world, [world.cleo], 25);

    await world.ana.restart();
    await world.advanceTime(10 * MINUTE_MS);
    world.cleo.radio.setInRange(true);
    await world.advanceTime(5 * MINUTE_MS);

    expect(listWatchNotices(world.ana)).toEqual([CLEO_NOT_HEARD, 'Cleo in Ridge: Heard again']);
  });

  test('shares one notice with another who vanished at the same time', async () => {
    const world = await startTrip({memberCount: 4});

    await silencePhones(world, [world.cleo, world.dario], 30);

    expect(listWatchNotices(world.ana)).toEqual([expect.stringMatching(/Cleo, Dario|Dario, Cleo/)]);
  });

  test.each(['cleo', 'dario'])(
    'stays in a shared notice when only %s is heard again',
    async name => {
      const world = await startTrip({memberCount: 4});
      await silencePhones(world, [world.cleo, world.dario], 30);

      world[name].radio.setInRange(true);
      await world.advanceTime(5 * MINUTE_MS);

      const bodies = world.ana.services.notifications.listShown().map(({body}) => body);
      expect(bodies).toContainEqual(expect.stringMatching(/^Not heard for/));
    },
  );

  test('who shares nothing is reported although this phone has made a short, fast descent', async () => {
    const world = await createPack();
    const {ana} = world;
    movePhones([ana], 0);
    await chooseSharing(ana, 'trips');
    await ana.messaging.startTrip({packId: ana.packId, durationMs: DAY_MS});
    await world.advanceTime(3 * MINUTE_MS);
    await silencePhones(world, [world.cleo], 2);

    await travel(world, [ana], {minuteCount: 3, mPerMinute: DRIVING_M_PER_MINUTE});
    await world.advanceTime(30 * MINUTE_MS);

    expect(listWatchNotices(ana)).toEqual([CLEO_NOT_HEARD]);
  });

  test('is reported to another member only if they keep watch', async () => {
    const world = await startTrip({memberCount: 4});
    const {ben, dario} = world;
    await ben.messaging.setWatchOn({packId: ben.packId, isOn: true});

    await silencePhones(world, [world.cleo], 25);

    expect([ben, dario].map(listWatchNotices)).toEqual([[CLEO_NOT_HEARD], []]);
  });

  test('is not reported before the time that the user has set', async () => {
    const world = await startTrip();
    await world.ana.messaging.setSilenceLimit({packId: world.ana.packId, silenceLimitMs: HOUR_MS});

    await silencePhones(world, [world.cleo], 40);

    expect(listWatchNotices(world.ana)).toEqual([]);
  });

  test('is reported again an hour after a snooze from the notification', async () => {
    const world = await startTrip();
    await silencePhones(world, [world.cleo], 25);

    pressNotificationButton(world.ana, 'Snooze 1 hour');
    await world.advanceTime(59 * MINUTE_MS);
    expect(listWatchNotices(world.ana)).toHaveLength(1);
    await world.advanceTime(2 * MINUTE_MS);

    expect(listWatchNotices(world.ana)).toEqual([CLEO_NOT_HEARD, CLEO_NOT_HEARD]);
  });
});

test('gives one notice when the own phone is out of range, and one when it is back', async () => {
  const world = await startTrip({memberCount: 4});

  await silencePhones(world, [world.ana], 35);
  world.ana.radio.setInRange(true);
  await world.advanceTime(15 * MINUTE_MS);

  expect(listWatchNotices(world.ana)).toEqual([
    expect.stringMatching(/^Ridge: Nobody heard for/),
    'Ridge: You are back in range',
  ]);
});

test('reports a member who stays behind within 30 minutes, and again when they move', async () => {
  const world = await startTrip();

  await travel(world, [world.ana, world.ben], {minuteCount: 30});
  await travel(world, [world.cleo], {minuteCount: 5});

  expect(listWatchNotices(world.ana)).toEqual([
    expect.stringMatching(/^Cleo in Ridge: Has not moved for/),
    'Cleo in Ridge: Moving again, or no longer alone',
  ]);
});

test('reports a nearly flat phone once while its level wavers, and again when it is charged', async () => {
  const world = await startTrip();

  for (const batteryPct of [9, 12, 8, 40]) {
    world.ben.services.battery.setBatteryState({batteryPct});
    await world.advanceTime(3 * MINUTE_MS);
  }

  expect(listWatchNotices(world.ana)).toEqual([
    'Ben in Ridge: Phone battery at 9%',
    'Ben in Ridge: Phone battery is no longer low',
  ]);
});

test('reports a nearly flat radio', async () => {
  const world = await startTrip();

  world.ben.radio.setBatteryPct(6);
  await world.advanceTime(3 * MINUTE_MS);

  expect(listWatchNotices(world.ana)).toEqual(['Ben in Ridge: Radio battery at 6%']);
});

const startTripAtHut = async () => {
  const world = await startTrip();
  const place = {kind: 'hut', name: 'Planika', ...getTrailPosition(0)};
  await world.ana.messaging.addPlace({packId: world.ana.packId, place});
  return world;
};

describe('an old position at a hut, of a member who has stopped sharing,', () => {
  const stopSharing = async (world, {messaging, packId}) => {
    await messaging.setLiveSharing({packId, durationMs: null});
    await world.advanceTime(40 * MINUTE_MS);
  };

  test('does not excuse their silence', async () => {
    const world = await startTripAtHut();
    await stopSharing(world, world.cleo);

    await silencePhones(world, [world.cleo], 25);

    expect(listWatchNotices(world.ana)).toEqual([CLEO_NOT_HEARD]);
  });

  test('does not count as company for a silent member', async () => {
    const world = await startTripAtHut();
    await stopSharing(world, world.ben);

    movePhones([world.ana, world.ben], 400);
    await silencePhones(world, [world.cleo], 25);

    expect(listWatchNotices(world.ana)).toContainEqual(CLEO_NOT_HEARD);
  });
});

describe('the end of the watch', () => {
  test('is announced once on a locked phone while others are in contact', async () => {
    const world = await startSharedTrip(
      await createPack({type: makeLockable(APP_PHONE, {os: 'ios'})}),
      HOUR_MS,
    );
    world.ana.runtime.setLocked(true);

    await world.advanceTime(40 * MINUTE_MS);

    expect(listWatchNotices(world.ana)).toEqual([
      expect.stringMatching(/^Ridge: The trip ends at/),
    ]);
  });

  test('is not announced when the pack has driven home', async () => {
    const world = await startSharedTrip(await createPack(), HOUR_MS);

    await silencePhones(world, world.phones, 5);
    await travel(world, [world.ana], {minuteCount: 35, mPerMinute: DRIVING_M_PER_MINUTE});

    expect(listWatchNotices(world.ana)).toEqual([]);
  });
});

describe('a phone that is switched off at a hut', () => {
  const switchOffAtHut = async () => {
    const world = await startTripAtHut();
    await silencePhones(world, [world.cleo], 40);
    return world;
  };

  test('raises nothing while the others are there', async () => {
    const {ana} = await switchOffAtHut();

    expect(listWatchNotices(ana)).toEqual([]);
  });

  test('is reported once the others have walked on', async () => {
    const world = await switchOffAtHut();

    await travel(world, [world.ana, world.ben], {minuteCount: 10});

    expect(listWatchNotices(world.ana)).toEqual([CLEO_NOT_HEARD]);
  });
});

describe('no notice', () => {
  test('comes from a lunch stop', async () => {
    const world = await startTrip();

    await world.advanceTime(HOUR_MS);

    expect(listWatchNotices(world.ana)).toEqual([]);
  });

  test('comes from phones that are switched off together at night', async () => {
    const world = await createPack();
    await Promise.all(world.phones.map(phone => phone.stop()));
    await world.advanceTime(13 * HOUR_MS);
    await Promise.all(world.phones.map(phone => phone.start()));
    await startSharedTrip(world, DAY_MS);

    await silencePhones(world, [world.ben, world.cleo], 40);

    expect(listWatchNotices(world.ana)).toEqual([]);
  });

  test('comes from quiet members in range who share nothing', async () => {
    const {ana, advanceTime} = await createPack();
    await ana.messaging.startTrip({packId: ana.packId, durationMs: DAY_MS});

    await advanceTime(2 * HOUR_MS);

    expect(listWatchNotices(ana)).toEqual([]);
  });

  test('comes after the trip has ended', async () => {
    const world = await startTrip();
    await world.ana.messaging.endTrip({packId: world.ana.packId});

    await silencePhones(world, world.phones, 40);

    expect(listWatchNotices(world.ana)).toEqual([]);
  });

  test('comes from a pack that drives home without ending the trip', async () => {
    const world = await startTrip();

    await silencePhones(world, world.phones, 5);
    await travel(world, [world.ana], {minuteCount: 35, mPerMinute: DRIVING_M_PER_MINUTE});

    expect(listWatchNotices(world.ana)).toEqual([]);
  });

  test('comes from a member who stayed at home', async () => {
    const world = await createPack();
    await silencePhones(world, [world.cleo], 70);

    await startSharedTrip(world);
    await world.advanceTime(30 * MINUTE_MS);

    expect(listWatchNotices(world.ana)).toEqual([]);
  });
});

test.each([
  ['2027-06-12T20:30:10Z', '2027-06-13T05:00:00Z'],
  ['2027-06-12T22:30:00Z', '2027-06-13T05:00:00Z'],
])('a night snooze at %s ends at 07:00 in the zone of the phone', (now, expected) => {
  expect(getNextMorning(Date.parse(now), 'Europe/Ljubljana')).toBe(Date.parse(expected));
});
