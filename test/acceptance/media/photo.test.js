import {base64} from '@scure/base';
import {fireEvent, within} from '@testing-library/react-native';
import {encode as encodePng} from 'fast-png';
import {Image} from 'react-native';

import {encodePhoto} from '../../../src/codecs/photo';
import {FRAGMENT_TIMEOUT_MS} from '../../../src/protocol/limits';
import {MINUTE_MS} from '../../../src/timeUnits';
import {createScene} from '../../fakes/images';
import {loseFrames} from '../../support/testFrames';
import {setUsedBudget} from '../../support/testStorage';
import {createPermissionOptions} from '../commonSteps';
import {renderMediaPack, REPAIR_MS, TRANSFER_MS} from './mediaSteps';

const attachPhoto = async (view, sourceLabel) => {
  await view.pressButton('Attach');
  await view.pressButton(sourceLabel);
};

const queueGalleryFile = ({services}, bytes) =>
  services.imagePicker.queuePick(services.fileCache.addFile(bytes));

const getBubbleUri = view =>
  within(view.getByLabelText('Open photo')).UNSAFE_getAllByType(Image).at(-1).props.source.uri;

test('check 8: a large photo takes at most 1,400 bytes and shows on the receiver', async () => {
  const {ana, ben, anaView, benView} = await renderMediaPack();
  queueGalleryFile(ana, encodePng(createScene(1024, 768)));

  await attachPhoto(anaView, 'Gallery');
  const previewUri = anaView.getByLabelText('Preview of the photo').props.source.uri;
  await anaView.pressButton('Send');
  await anaView.advanceTime(TRANSFER_MS);

  const [{content}] = await ben.listMessages();
  expect(base64.decode(content.data).length).toBeLessThanOrEqual(1400);
  expect(getBubbleUri(benView)).toBe(previewUri);
});

describe('choosing a photo', () => {
  test('shows that the photo is being prepared', async () => {
    const {ana, anaView} = await renderMediaPack();
    ana.services.imageResizer.resizeToPng = () => new Promise(() => {});

    await attachPhoto(anaView, 'Gallery');

    expect(anaView.getByText('Preparing the photo')).toBeOnTheScreen();
  });

  test('shows the cost and sends nothing before Send', async () => {
    const {ana, anaView} = await renderMediaPack();

    await attachPhoto(anaView, 'Gallery');

    expect(anaView.getByText(/^Uses [1-9]\d* s of sending time$/)).toBeOnTheScreen();
    expect(await ana.listMessages()).toEqual([]);
  });

  test('shows the wait when the budget is short', async () => {
    const preparePhones = ({ana}) => setUsedBudget(ana, {releaseInMs: 12 * MINUTE_MS});
    const {anaView} = await renderMediaPack({preparePhones});

    await attachPhoto(anaView, 'Gallery');

    expect(anaView.getByText('Waits about 12 minutes')).toBeOnTheScreen();
  });

  test('returns to the chat when the gallery is closed', async () => {
    const {ana, anaView} = await renderMediaPack();
    ana.services.imagePicker.queuePick(null);

    await attachPhoto(anaView, 'Gallery');

    expect(anaView.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('keeps the first choice when no other is made', async () => {
    const {ana, anaView} = await renderMediaPack();
    await attachPhoto(anaView, 'Gallery');
    ana.services.imagePicker.queuePick(null);

    await anaView.pressButton('Choose another');

    expect(anaView.getByLabelText('Preview of the photo')).toBeOnTheScreen();
  });

  test('explains an unreadable file', async () => {
    const {ana, anaView} = await renderMediaPack();
    queueGalleryFile(ana, Uint8Array.of(1, 2, 3));

    await attachPhoto(anaView, 'Gallery');

    expect(anaView.getByText(/This picture could not be read/)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('leads to the preview', async () => {
    const {anaView} = await renderMediaPack();
    await attachPhoto(anaView, 'Camera');

    await anaView.pressButton('Take photo');

    expect(anaView.getByLabelText('Preview of the photo')).toBeOnTheScreen();
  });

  test('links to the settings when it is denied', async () => {
    const {ana, anaView} = await renderMediaPack(createPermissionOptions('camera', 'blocked'));
    await attachPhoto(anaView, 'Camera');

    await anaView.pressButton('Open settings');

    expect(ana.services.permissions.getSettingsOpenCount()).toBe(1);
  });

  test('is not offered again after a photo from the gallery', async () => {
    const {anaView} = await renderMediaPack(createPermissionOptions('camera', 'blocked'));
    await attachPhoto(anaView, 'Camera');

    await anaView.pressButton('Choose from gallery');

    expect(anaView.getByRole('button', {name: 'Choose another'})).toBeOnTheScreen();
  });

  test('explains a failure and can be restarted', async () => {
    const {anaView} = await renderMediaPack();
    await attachPhoto(anaView, 'Camera');

    await anaView.runAction(() => fireEvent(anaView.getByTestId('camera'), 'error', new Error()));
    expect(anaView.getByText(/The camera is not working/)).toBeOnTheScreen();
    await anaView.pressButton('Try again');

    expect(anaView.getByTestId('camera')).toBeOnTheScreen();
  });
});

describe('a received photo', () => {
  const receiveFirstFragments = async options => {
    const pack = await renderMediaPack(options);
    const stopLosing = await loseFrames(pack.ben, frame => frame.fragmentIndex >= 2);
    const data = base64.encode(await encodePhoto(createScene(256, 192)));
    await pack.sendFromAna({type: 'photo', data});
    return {...pack, stopLosing};
  };

  test('shows its progress while it arrives', async () => {
    const {benView} = await receiveFirstFragments();

    expect(benView.getByText('Photo arriving')).toBeOnTheScreen();
    expect(benView.getByText('2 of 10 parts')).toBeOnTheScreen();
  });

  test('is partial after the fragment timeout', async () => {
    const {benView} = await receiveFirstFragments();

    await benView.advanceTime(FRAGMENT_TIMEOUT_MS);

    expect(benView.getByText('Partial photo')).toBeOnTheScreen();
  });

  test("sharpens from its first fragments to the sender's picture", async () => {
    const {anaView, benView, stopLosing} = await receiveFirstFragments();
    expect(getBubbleUri(benView)).not.toBe(getBubbleUri(anaView));

    stopLosing();
    await benView.advanceTime(REPAIR_MS);

    expect(getBubbleUri(benView)).toBe(getBubbleUri(anaView));
  });

  test('has no picture in a direct thread until it is complete', async () => {
    const {benView} = await receiveFirstFragments({isDirect: true});

    expect(benView.getByText('Photo arriving')).toBeOnTheScreen();
    expect(benView.queryByLabelText('Open photo')).not.toBeOnTheScreen();
  });

  test('opens full screen', async () => {
    const {benView} = await receiveFirstFragments();

    await benView.pressButton('Open photo');

    expect(benView.getByRole('img', {name: 'Photo'})).toBeOnTheScreen();
  });

  test('says when it is unreadable', async () => {
    const {benView, sendFromAna} = await renderMediaPack();

    await sendFromAna({type: 'photo', data: base64.encode(Uint8Array.of(255))});

    expect(benView.getByText('This photo cannot be shown')).toBeOnTheScreen();
  });
});
