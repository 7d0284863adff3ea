import {base64} from '@scure/base';

import {decodePhoto} from '../../../src/codecs/photo';
import {decodeVoice} from '../../../src/codecs/voice';
import {MessageKind} from '../../../src/protocol/messageKinds';
import {MINUTE_MS} from '../../../src/timeUnits';
import {APP_PHONE} from '../../support/appPhone';
import {addRestoredPhone, readFixture} from '../../support/releasedPack';
import {HUT_POSITION} from '../../support/testContents';
import {listSentFrames} from '../../support/testFrames';
import {createTestWorld} from '../../support/testWorld';

describe.each(['schema-2', 'schema-3'])('the database %s', fixtureName => {
  const openFixture = async () => {
    const simulation = createTestWorld();
    const phone = await addRestoredPhone(simulation, {
      type: APP_PHONE,
      databaseName: `${fixtureName}.sqlite`,
      secrets: JSON.parse(readFixture(`${fixtureName}.keychain.json`)),
    });
    return {simulation, phone, pack: await phone.getPack()};
  };

  test('has its pack, roles, position and rally point', async () => {
    const {pack} = await openFixture();

    expect(pack).toMatchObject({
      name: 'Ridge',
      isLegacy: false,
      members: [
        {callsign: 'Ana', role: 'commander'},
        {callsign: 'Ben', role: 'commander', fix: HUT_POSITION},
        {callsign: 'Cleo', role: 'member'},
      ],
      places: [{name: 'Hut'}],
    });
  });

  test('has every kind of message', async () => {
    const {phone} = await openFixture();

    expect(await phone.listMessages()).toMatchObject([
      {content: {text: 'Grüezi, 山 ⛰️'}, meter: {ackCount: 2, recipientCount: 2}},
      {content: {text: 'Hello'}, quote: {content: {text: 'Grüezi, 山 ⛰️'}}},
      {content: {type: 'voice'}},
      {content: {type: 'photo'}},
      {content: {sticker: 'wait', argument: 15}},
      {content: {code: '--- -.-'}},
      {content: {fix: HUT_POSITION}},
      {content: {type: 'rallyPoint'}},
      {content: {sos: {state: 'cancelled', confirmerNodeIds: [phone.nodeId]}}},
      {content: {type: 'sosAck'}},
      {content: {type: 'sosEnd'}},
      {content: {type: 'photo'}, status: 'pending'},
      {content: {text: 'Still queued'}},
    ]);
  });

  test('has a voice note and a photo that decode', async () => {
    const {phone} = await openFixture();

    const [, , voice, photo] = await phone.listMessages();

    expect((await decodeVoice(base64.decode(voice.content.data))).length).toBeGreaterThan(32_000);
    expect((await decodePhoto(base64.decode(photo.content.data))).width).toBe(256);
  });

  test('has its direct thread', async () => {
    const {phone, pack} = await openFixture();

    expect(await phone.listTexts(pack.members[1])).toEqual(['Just for you']);
  });

  test('can be searched', async () => {
    const {phone, pack} = await openFixture();

    const query = {packId: pack.id, terms: ['just'], exactTexts: [], limit: 10};

    expect(await phone.messaging.searchMessages(query)).toMatchObject([
      {content: {text: 'Just for you'}},
    ]);
  });

  test('has its draft', async () => {
    const {phone} = await openFixture();

    expect(await phone.messaging.getDraft(phone.getThread())).toBe('Half written');
  });

  test('has its offline map', async () => {
    const {phone} = await openFixture();

    expect(phone.runtime.store.getState().maps.regions).toMatchObject([
      {countryCode: 'SI', state: 'ready'},
    ]);
  });

  test('sends its queued text with the stored key and the next msgId', async () => {
    const {simulation, phone} = await openFixture();

    await simulation.advanceTime(MINUTE_MS);

    expect((await listSentFrames(phone, MessageKind.TEXT))[0]).toMatchObject({msgId: 3});
  });
});
