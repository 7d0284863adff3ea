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

const travel = async (simulation, phones, {minuteCount, mPerMinute = WALKING_M_PER_MINUTE}) => {
  for (let minute = 1; minute <= minuteCount; minute++) {
    movePhones(phones, minute * mPerMinute);
    await simulation.advanceTime(MINUTE_MS);
  }
};

const silencePhones = async (simulation, phones, minuteCount) => {
  phones.forEach(phone => phone.radio.setInRange(false));
  await simulation.advanceTime(minuteCount * MINUTE_MS);
};

const CLEO_NOT_HEARD = expect.stringMatching(/^Cleo in Ridge: Not heard for/);

describe('a silent member', () => {
  test.each(['ios', 'android'])('is reported within 25 minutes on a locked %s phone', async os => {
    const simulation = await startTrip({type: makeLockable(APP_PHONE, {os})});
    simulation.ana.runtime.setLocked(true);

    await silencePhones(simulation, [simulation.cleo], 25);

    expect(listWatchNotices(simulation.ana)).toEqual([CLEO_NOT_HEARD]);
  });

  test('is reported once, also across a restart, and again when heard', async () => {
    const simulation = await startTrip();
    await silencePhones(simulation, [simulation.cleo], 25);

    await simulation.ana.restart();
    await simulation.advanceTime(10 * MINUTE_MS);
    simulation.cleo.radio.setInRange(true);
    await simulation.advanceTime(5 * MINUTE_MS);

    expect(listWatchNotices(simulation.ana)).toEqual([
      CLEO_NOT_HEARD,
      'Cleo in Ridge: Heard again',
    ]);
  });

  test('shares one notice with another who vanished at the same time', async () => {
    const simulation = await startTrip({memberCount: 4});

    await silencePhones(simulation, [simulation.cleo, simulation.dario], 30);

    expect(listWatchNotices(simulation.ana)).toEqual([
      expect.stringMatching(/Cleo, Dario|Dario, Cleo/),
    ]);
  });

  test.each(['cleo', 'dario'])(
    'stays in a shared notice when only %s is heard again',
    async name => {
      const simulation = await startTrip({memberCount: 4});
      await silencePhones(simulation, [simulation.cleo, simulation.dario], 30);

      simulation[name].radio.setInRange(true);
      await simulation.advanceTime(5 * MINUTE_MS);

      const bodies = simulation.ana.services.notifications.listShown().map(({body}) => body);
      expect(bodies).toContainEqual(expect.stringMatching(/^Not heard for/));
    },
  );

  test('who shares nothing is reported although this phone has made a short, fast descent', async () => {
    const simulation = await createPack();
    const {ana} = simulation;
    movePhones([ana], 0);
    await chooseSharing(ana, 'trips');
    await ana.messaging.startTrip({packId: ana.packId, durationMs: DAY_MS});
    await simulation.advanceTime(3 * MINUTE_MS);
    await silencePhones(simulation, [simulation.cleo], 2);

    await travel(simulation, [ana], {minuteCount: 3, mPerMinute: DRIVING_M_PER_MINUTE});
    await simulation.advanceTime(30 * MINUTE_MS);

    expect(listWatchNotices(ana)).toEqual([CLEO_NOT_HEARD]);
  });

  test('is reported to another member only if they keep watch', async () => {
    const simulation = await startTrip({memberCount: 4});
    const {ben, dario} = simulation;
    await ben.messaging.setWatchOn({packId: ben.packId, isOn: true});

    await silencePhones(simulation, [simulation.cleo], 25);

    expect([ben, dario].map(listWatchNotices)).toEqual([[CLEO_NOT_HEARD], []]);
  });

  test('is not reported before the time that the user has set', async () => {
    const simulation = await startTrip();
    await simulation.ana.messaging.setSilenceLimit({
      packId: simulation.ana.packId,
      silenceLimitMs: HOUR_MS,
    });

    await silencePhones(simulation, [simulation.cleo], 40);

    expect(listWatchNotices(simulation.ana)).toEqual([]);
  });

  test('is reported again an hour after a snooze from the notification', async () => {
    const simulation = await startTrip();
    await silencePhones(simulation, [simulation.cleo], 25);

    pressNotificationButton(simulation.ana, 'Snooze 1 hour');
    await simulation.advanceTime(59 * MINUTE_MS);
    expect(listWatchNotices(simulation.ana)).toHaveLength(1);
    await simulation.advanceTime(2 * MINUTE_MS);

    expect(listWatchNotices(simulation.ana)).toEqual([CLEO_NOT_HEARD, CLEO_NOT_HEARD]);
  });
});

test('gives one notice when the own phone is out of range, and one when it is back', async () => {
  const simulation = await startTrip({memberCount: 4});

  await silencePhones(simulation, [simulation.ana], 35);
  simulation.ana.radio.setInRange(true);
  await simulation.advanceTime(15 * MINUTE_MS);

  expect(listWatchNotices(simulation.ana)).toEqual([
    expect.stringMatching(/^Ridge: Nobody heard for/),
    'Ridge: You are back in range',
  ]);
});

test('reports a member who stays behind within 30 minutes, and again when they move', async () => {
  const simulation = await startTrip();

  await travel(simulation, [simulation.ana, simulation.ben], {minuteCount: 30});
  await travel(simulation, [simulation.cleo], {minuteCount: 5});

  expect(listWatchNotices(simulation.ana)).toEqual([
    expect.stringMatching(/^Cleo in Ridge: Has not moved for/),
    'Cleo in Ridge: Moving again, or no longer alone',
  ]);
});

test('reports a nearly flat phone once while its level wavers, and again when it is charged', async () => {
  const simulation = await startTrip();

  for (const batteryPct of [9, 12, 8, 40]) {
    simulation.ben.services.battery.setBatteryState({batteryPct});
    await simulation.advanceTime(3 * MINUTE_MS);
  }

  expect(listWatchNotices(simulation.ana)).toEqual([
    'Ben in Ridge: Phone battery at 9%',
    'Ben in Ridge: Phone battery is no longer low',
  ]);
});

test('reports a nearly flat radio', async () => {
  const simulation = await startTrip();

  simulation.ben.radio.setBatteryPct(6);
  await simulation.advanceTime(3 * MINUTE_MS);

  expect(listWatchNotices(simulation.ana)).toEqual(['Ben in Ridge: Radio battery at 6%']);
});

const startTripAtHut = async () => {
  const simulation = await startTrip();
  const place = {kind: 'hut', name: 'Planika', ...getTrailPosition(0)};
  await simulation.ana.messaging.addPlace({packId: simulation.ana.packId, place});
  return simulation;
};

describe('an old position at a hut, of a member who has stopped sharing,', () => {
  const stopSharing = async (simulation, {messaging, packId}) => {
    await messaging.setLiveSharing({packId, durationMs: null});
    await simulation.advanceTime(40 * MINUTE_MS);
  };

  test('does not excuse their silence', async () => {
    const simulation = await startTripAtHut();
    await stopSharing(simulation, simulation.cleo);

    await silencePhones(simulation, [simulation.cleo], 25);

    expect(listWatchNotices(simulation.ana)).toEqual([CLEO_NOT_HEARD]);
  });

  test('does not count as company for a silent member', async () => {
    const simulation = await startTripAtHut();
    await stopSharing(simulation, simulation.ben);

    movePhones([simulation.ana, simulation.ben], 400);
    await silencePhones(simulation, [simulation.cleo], 25);

    expect(listWatchNotices(simulation.ana)).toContainEqual(CLEO_NOT_HEARD);
  });
});

describe('the end of the watch', () => {
  test('is announced once on a locked phone while others are in contact', async () => {
    const simulation = await startSharedTrip(
      await createPack({type: makeLockable(APP_PHONE, {os: 'ios'})}),
      HOUR_MS,
    );
    simulation.ana.runtime.setLocked(true);

    await simulation.advanceTime(40 * MINUTE_MS);

    expect(listWatchNotices(simulation.ana)).toEqual([
      expect.stringMatching(/^Ridge: The trip ends at/),
    ]);
  });

  test('is not announced when the pack has driven home', async () => {
    const simulation = await startSharedTrip(await createPack(), HOUR_MS);

    await silencePhones(simulation, simulation.phones, 5);
    await travel(simulation, [simulation.ana], {minuteCount: 35, mPerMinute: DRIVING_M_PER_MINUTE});

    expect(listWatchNotices(simulation.ana)).toEqual([]);
  });
});

describe('a phone that is switched off at a hut', () => {
  const switchOffAtHut = async () => {
    const simulation = await startTripAtHut();
    await silencePhones(simulation, [simulation.cleo], 40);
    return simulation;
  };

  test('raises nothing while the others are there', async () => {
    const {ana} = await switchOffAtHut();

    expect(listWatchNotices(ana)).toEqual([]);
  });

  test('is reported once the others have walked on', async () => {
    const simulation = await switchOffAtHut();

    await travel(simulation, [simulation.ana, simulation.ben], {minuteCount: 10});

    expect(listWatchNotices(simulation.ana)).toEqual([CLEO_NOT_HEARD]);
  });
});

describe('no notice', () => {
  test('comes from a lunch stop', async () => {
    const simulation = await startTrip();

    await simulation.advanceTime(HOUR_MS);

    expect(listWatchNotices(simulation.ana)).toEqual([]);
  });

  test('comes from phones that are switched off together at night', async () => {
    const simulation = await createPack();
    await Promise.all(simulation.phones.map(phone => phone.stop()));
    await simulation.advanceTime(13 * HOUR_MS);
    await Promise.all(simulation.phones.map(phone => phone.start()));
    await startSharedTrip(simulation, DAY_MS);

    await silencePhones(simulation, [simulation.ben, simulation.cleo], 40);

    expect(listWatchNotices(simulation.ana)).toEqual([]);
  });

  test('comes from quiet members in range who share nothing', async () => {
    const {ana, advanceTime} = await createPack();
    await ana.messaging.startTrip({packId: ana.packId, durationMs: DAY_MS});

    await advanceTime(2 * HOUR_MS);

    expect(listWatchNotices(ana)).toEqual([]);
  });

  test('comes after the trip has ended', async () => {
    const simulation = await startTrip();
    await simulation.ana.messaging.endTrip({packId: simulation.ana.packId});

    await silencePhones(simulation, simulation.phones, 40);

    expect(listWatchNotices(simulation.ana)).toEqual([]);
  });

  test('comes from a pack that drives home without ending the trip', async () => {
    const simulation = await startTrip();

    await silencePhones(simulation, simulation.phones, 5);
    await travel(simulation, [simulation.ana], {minuteCount: 35, mPerMinute: DRIVING_M_PER_MINUTE});

    expect(listWatchNotices(simulation.ana)).toEqual([]);
  });

  test('comes from a member who stayed at home', async () => {
    const simulation = await createPack();
    await silencePhones(simulation, [simulation.cleo], 70);

    await startSharedTrip(simulation);
    await simulation.advanceTime(30 * MINUTE_MS);

    expect(listWatchNotices(simulation.ana)).toEqual([]);
  });
});

test.each([
  ['2027-06-12T20:30:10Z', '2027-06-13T05:00:00Z'],
  ['2027-06-12T22:30:00Z', '2027-06-13T05:00:00Z'],
])('a night snooze at %s ends at 07:00 in the zone of the phone', (now, expected) => {
  expect(getNextMorning(Date.parse(now), 'Europe/Ljubljana')).toBe(Date.parse(expected));
});
