import {FRAME_VERSION} from '../../../src/protocol/frame';
import {MINUTE_MS} from '../../../src/timeUnits';
import {openChat} from '../support/chatSteps';
import {expect, test} from '../support/preview';

const listOtherNodeIds = chat =>
  chat.runInPhone(({getPack}) => {
    const {members, ownNodeId} = getPack();
    return members.map(({nodeId}) => nodeId).filter(nodeId => nodeId !== ownNodeId);
  });

const SCREENS = {
  standard: {},
  small: {width: 320, height: 568, fontScale: 2, locale: 'de-DE'},
};

for (const [screenName, options] of Object.entries(SCREENS)) {
  test(`missing messages on a ${screenName} screen`, async ({openPreview}) => {
    const chat = await openChat(openPreview, options);
    const nodeIds = await listOtherNodeIds(chat);

    const content = {type: 'text', text: 'So we take the upper path.'};
    await chat.receiveMessage({senderNodeId: nodeIds[0], msgId: 12, content});
    await chat.advanceTime(3 * MINUTE_MS);
    await expect(chat.phone.getByText(/not arrived|nicht angekommen/)).toBeVisible();
    await expect(chat.phone.getByText(content.text)).toBeInViewport({ratio: 1});
    await chat.capture(`chat/gap-marker-${screenName}`);

    for (const senderNodeId of nodeIds.slice(0, 4)) {
      await chat.receiveOtherVersion({senderNodeId, version: FRAME_VERSION - 1});
    }
    await expect(chat.phone.getByText(/app.version/i)).toBeVisible();
    await chat.capture(`chat/older-version-${screenName}`);

    await chat.receiveOtherVersion({senderNodeId: nodeIds[4], version: FRAME_VERSION + 1});
    await expect(chat.phone.getByText(/^(Newer|Neuere) app/i)).toBeVisible();
    await chat.capture(`chat/newer-version-${screenName}`);
  });
}
