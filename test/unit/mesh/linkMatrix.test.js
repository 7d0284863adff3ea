import range from 'lodash/range';

import {HOUR_MS, MINUTE_MS} from '../../../src/timeUnits';
import {createFieldLinks} from '../../fakes/mesh/fieldLinks';
import {createLinkMatrix} from '../../fakes/mesh/topology';
import {createSeededRandom} from '../../fakes/seededRandom';
import {createVirtualClock} from '../../fakes/virtualClock';
import {createConstantRandom, createTestMesh, getTags} from './testMesh';

const createLinkedMesh = async (radioIds, findLink, options) => {
  const testMesh = createTestMesh(options);
  const nodes = await Promise.all(radioIds.map(id => testMesh.addNode({id})));
  testMesh.mesh.setLinks(findLink);
  return {...testMesh, nodes};
};

describe('a link matrix', () => {
  test('carries a frame in one direction only', async () => {
    const findLink = senderId => (senderId === 'a' ? {snrDb: 0} : null);
    const {clock, nodes} = await createLinkedMesh(['a', 'b'], findLink);

    for (const [index, node] of nodes.entries()) {
      await node.sendFrame(index);
      await clock.advanceTime(MINUTE_MS);
    }

    expect(nodes.map(node => getTags(node.frameEvents))).toEqual([[], [0]]);
  });

  test('applies the loss rate of each link', async () => {
    const findLink = (_, receiverId) => ({snrDb: 0, lossRate: receiverId === 'b' ? 1 : 0});
    const {clock, nodes} = await createLinkedMesh(['a', 'b', 'c'], findLink);

    await nodes[0].sendFrame(1);
    await clock.advanceTime(MINUTE_MS);

    expect(nodes.map(node => getTags(node.frameEvents))).toEqual([[], [], [1]]);
  });

  test('lets a weak receiver cancel the only relay that would reach a far radio', async () => {
    const findLink = createLinkMatrix([
      ['a', 'b', -10],
      ['a', 'c', 5],
      ['b', 'c', 0],
      ['c', 'd', -10],
    ]);
    const {clock, nodes, transmissions} = await createLinkedMesh([...'abcd'], findLink, {
      random: createConstantRandom(0.5),
    });

    await nodes[0].sendFrame(1, {hopLimit: 3});
    await clock.advanceTime(MINUTE_MS);

    expect(transmissions.map(({radioId}) => radioId)).toEqual(['a', 'b']);
  });

  test.each([
    [9, 128],
    [11, 256],
    [16, 512],
  ])('gives a relay at %i dB a contention window of %i slots', async (snrDb, slotCount) => {
    const findLink = createLinkMatrix([['a', 'b', snrDb]]);
    const {clock, nodes, transmissions} = await createLinkedMesh(['a', 'b'], findLink, {
      random: createConstantRandom(0.5),
    });

    await nodes[0].sendFrame(1, {hopLimit: 1});
    await clock.advanceTime(MINUTE_MS);

    const [original, relay] = transmissions;
    const delayMs = relay.time - original.time - Math.ceil(original.airtimeMs);
    expect(delayMs).toBe(16 * (16 + slotCount / 2));
  });
});

describe('field links', () => {
  const radioIds = range(12).map(String);
  const createField = clock =>
    createFieldLinks({clock, random: createSeededRandom(1), radioIds, widthM: 2400, heightM: 1200});
  const listLinksFrom = (findLink, senderId) =>
    radioIds.filter(id => id !== senderId).map(id => findLink(senderId, id));

  test('differ between the two directions', () => {
    const findLink = createField(createVirtualClock());
    const findReverseLink = (senderId, receiverId) => findLink(receiverId, senderId);

    expect(listLinksFrom(findLink, '0')).not.toEqual(listLinksFrom(findReverseLink, '0'));
  });

  test('change as a radio walks', async () => {
    const clock = createVirtualClock();
    const findLink = createField(clock);
    const initialLinks = listLinksFrom(findLink, '2');

    await clock.advanceTime(HOUR_MS);

    expect(listLinksFrom(findLink, '2')).not.toEqual(initialLinks);
  });
});
