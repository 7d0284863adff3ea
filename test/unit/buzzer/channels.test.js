import {hex} from '@scure/base';
import {hkdfSync} from 'crypto';

import {deriveBuzzerKey, MAX_BUZZER_KEY_COUNT} from '../../../src/protocol/buzzer';
import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createCoreServices} from '../../fakes/coreServices';
import {createFirmwareLink} from '../../fakes/mesh/firmwareLink';
import {CORE_PHONE, createTestPack} from '../../support/testWorld';
import {
  getBuzzCount,
  isBuzzing,
  listChannelKeys,
  raiseSos,
  SOUND_DELAY_MS,
} from '../../support/buzzerSteps';

const FIRMWARE_PHONE = {
  ...CORE_PHONE,
  createServices: options => ({
    ...createCoreServices(options),
    radioLink: createFirmwareLink(options),
  }),
};

const createPair = () => createTestPack({memberCount: 2, type: FIRMWARE_PHONE});

/** Sets up a factory radio with the phone of `ana`, and returns it. */
const setUpSpareRadio = async ({ana, mesh, clock}, role, options) => {
  const radio = mesh.addRadio({id: '7b15', role: null});
  await clock.advanceUntilSettled(ana.core.radio.connectCandidate(radio.getState()));
  await clock.advanceUntilSettled(ana.core.radio.setUpCandidate(role, options));
  await clock.advanceTime(10 * SECOND_MS);
  return radio;
};

test('the buzzer key is HKDF-SHA-256 of the pack key', () => {
  const packKey = new Uint8Array(32).fill(7);

  const buzzerKey = deriveBuzzerKey(packKey);

  const expectedKey = new Uint8Array(hkdfSync('sha256', packKey, '', 'ridgecall/2/buzzer', 32));
  expect(hex.encode(buzzerKey)).toBe(hex.encode(expectedKey));
});

describe("a member's radio", () => {
  test('gets the key of its pack on creating and on joining, without a reboot', async () => {
    const {ana, ben} = await createPair();

    const [key] = await ana.messaging.listBuzzerKeys();

    for (const {radio} of [ana, ben]) {
      expect(listChannelKeys(radio)).toEqual([hex.encode(key)]);
      expect(radio.getState().bootCount).toBe(1);
    }
  });

  test('is not written again when the app restarts', async () => {
    const {ana, advanceTime} = await createPair();
    let isWritten = false;
    ana.services.radioLink.interceptAdminMessage(
      message => message.setChannel,
      () => (isWritten = true),
    );

    await ana.restart();
    await advanceTime(2 * MINUTE_MS);

    expect(isWritten).toBe(false);
  });

  test.each([
    ['leaves the pack', ({ben}) => ben.messaging.leavePack({packId: ben.packId})],
    ['is removed from the pack', ({ana, ben}) => ana.changeMember('markLeft', ben)],
    ['forgets it', ({ben}) => ben.core.radio.forgetRadio()],
  ])('loses the key when its user %s', async (_, runAction) => {
    const pair = await createPair();

    await runAction(pair);
    await pair.advanceTime(10 * SECOND_MS);

    expect(listChannelKeys(pair.ben.radio)).toEqual([]);
  });

  test('loses the key on its next connection if it was off when its user left', async () => {
    const {ben, advanceTime} = await createPair();
    ben.radio.setPower(false);
    await ben.messaging.leavePack({packId: ben.packId});
    await ben.restart();

    ben.radio.setPower(true);
    await advanceTime(10 * SECOND_MS);

    expect(listChannelKeys(ben.radio)).toEqual([]);
  });

  test('that was forgotten while off loses the key when any phone pairs it', async () => {
    const {ben, addPhone, clock} = await createPair();
    ben.radio.setPower(false);
    await ben.core.radio.forgetRadio();
    ben.radio.setPower(true);
    const {core} = await addPhone({type: FIRMWARE_PHONE, isPaired: false});

    await clock.advanceUntilSettled(core.radio.connectCandidate(ben.radio.getState()));
    await core.radio.adoptCandidate();
    await clock.advanceTime(SECOND_MS);

    expect(listChannelKeys(ben.radio)).toEqual([]);
  });

  test('hands the key over to the radio that replaces it', async () => {
    const pair = await createPair();

    const newRadio = await setUpSpareRadio(pair, 'member', {adoptsRadio: true});

    expect(listChannelKeys(pair.ana.radio)).toEqual([]);
    expect(listChannelKeys(newRadio)).toEqual(listChannelKeys(pair.ben.radio));
  });

  test('that has just failed does not block its replacement', async () => {
    const pair = await createPair();
    pair.ana.radio.setPower(false);

    const newRadio = await setUpSpareRadio(pair, 'member', {adoptsRadio: true});

    expect(listChannelKeys(newRadio)).toEqual(listChannelKeys(pair.ben.radio));
  });

  test('that ignores admin messages stays connected', async () => {
    const {ana, advanceTime} = await createPair();
    ana.radio.changeSettings([{setConfig: {security: {isManaged: true}}}]);
    await advanceTime(10 * SECOND_MS);
    let disconnectionCount = 0;
    ana.core.radio.on('disconnect', () => disconnectionCount++);

    await ana.messaging.createPack({name: 'Valley', callsign: 'Ana'});
    await advanceTime(2 * MINUTE_MS);

    expect(disconnectionCount).toBe(0);
  });
});

describe('with more packs than channels', () => {
  const createCrowdedPair = async () => {
    const pair = await createPair();
    for (let index = 0; index < MAX_BUZZER_KEY_COUNT; index++) {
      await pair.ana.messaging.createPack({name: `Trip ${index}`, callsign: 'Ana'});
      await pair.advanceTime(SECOND_MS);
    }
    return {...pair, oldestKey: listChannelKeys(pair.ben.radio)[0]};
  };

  test('the least recently active pack has none', async () => {
    const {ana, oldestKey} = await createCrowdedPair();

    const keys = listChannelKeys(ana.radio);

    expect(keys).toHaveLength(MAX_BUZZER_KEY_COUNT);
    expect(keys).not.toContain(oldestKey);
  });

  test('a message gives its pack a channel within a minute', async () => {
    const {ana, ben, oldestKey, advanceTime} = await createCrowdedPair();

    await ben.sendText('Setting off');
    await advanceTime(MINUTE_MS + 5 * SECOND_MS);

    expect(listChannelKeys(ana.radio)).toContain(oldestKey);
  });

  test('an own SOS sounds the radios of a pack that had none', async () => {
    const {ana, ben, advanceTime} = await createCrowdedPair();

    await raiseSos(ana, advanceTime);

    expect(isBuzzing(ben)).toBe(true);
  });
});

test('a repeater silently relays the triggers of whoever set it up', async () => {
  const pair = await createPair();
  const repeater = await setUpSpareRadio(pair, 'repeater');
  repeater.setCluster(1);
  pair.ben.radio.setCluster(2);

  await raiseSos(pair.ben, pair.advanceTime);
  await pair.advanceTime(SOUND_DELAY_MS);

  expect(isBuzzing(pair.ana)).toBe(true);
  expect(getBuzzCount({radio: repeater})).toBe(0);
});

test('a radio that is prepared for someone else gets no key', async () => {
  const pair = await createPair();

  const preparedRadio = await setUpSpareRadio(pair, 'member');

  expect(listChannelKeys(preparedRadio)).toEqual([]);
});
