import {base64} from '@scure/base';

import {MINUTE_MS} from '../../../src/timeUnits';
import {createUpgradedPack} from '../../support/releasedPack';
import {HUT_POSITION} from '../../support/testContents';

const findMessageOfType = async (phone, type) =>
  (await phone.listMessages()).find(({content}) => content.type === type);

describe('a pack of release 1.0.0, 20 minutes after all phones have updated', () => {
  let ana, ben, cleo;
  beforeAll(async () => {
    const simulation = await createUpgradedPack();
    await simulation.advanceTime(20 * MINUTE_MS);
    ({ana, ben, cleo} = simulation);
  });

  test('has repaired the signed roster changes', async () => {
    expect((await cleo.getPack()).members).toMatchObject([
      {callsign: 'Ana', role: 'commander'},
      {callsign: 'Ben', role: 'commander'},
      {callsign: 'Cleo', role: 'member'},
      {callsign: 'Dario', role: 'member'},
    ]);
  });

  test('has repaired the stored text and sent the queued one', async () => {
    expect(await cleo.listTexts()).toEqual(['Before the update', 'Still queued']);
  });

  test('has delivered the stored and the queued direct message', async () => {
    expect(await cleo.listTexts(ana)).toEqual(['Only for Cleo']);
    expect(await ben.listTexts(ana)).toEqual(['Queued for Ben']);
  });

  test('has repaired the position', async () => {
    expect((await cleo.getPack()).members[0].fix).toMatchObject(HUT_POSITION);
  });

  test('has repaired the voice note', async () => {
    const {content} = await findMessageOfType(ben, 'voice');

    expect(await findMessageOfType(cleo, 'voice')).toMatchObject({status: 'received', content});
  });

  test('has completed the photo that was half sent and half received', async () => {
    const {content} = await findMessageOfType(ana, 'photo');

    expect(await findMessageOfType(ben, 'photo')).toMatchObject({status: 'received', content});
  });

  test('has raised the open SOS on the phone that had missed it', async () => {
    expect(await cleo.getSos()).toMatchObject({senderNodeId: ben.nodeId, isAlarming: true});
  });

  test('still has one SOS on the phone that had it before', async () => {
    expect(await ana.messaging.listSosEvents()).toHaveLength(1);
  });

  test('has continued the delivery meter', async () => {
    expect((await findMessageOfType(ana, 'text')).meter).toEqual({ackCount: 2, recipientCount: 3});
  });
});

test('a third phone repairs a direct message that it stored under release 1.0.0', async () => {
  const {ana, cleo, advanceTime} = await createUpgradedPack();
  ana.radio.setPower(false);

  await advanceTime(10 * MINUTE_MS);

  expect(await cleo.listTexts(ana)).toEqual(['Only for Cleo']);
});

test('a half-received photo keeps its visible start while nobody can repair it', async () => {
  const {ana, ben, advanceTime} = await createUpgradedPack({isPaired: false});
  const wholeData = (await findMessageOfType(ana, 'photo')).content.data;

  await advanceTime(MINUTE_MS);

  const {data} = (await findMessageOfType(ben, 'photo')).content;
  expect(base64.decode(data)).toEqual(base64.decode(wholeData).slice(0, 603));
});
