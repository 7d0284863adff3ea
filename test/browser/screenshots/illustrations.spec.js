import {pressTab} from '../support/commonSteps';
import {admitMembers} from '../support/membershipSteps';
import {SMALL_PHONE} from '../support/phoneSizes';
import {test} from '../support/preview';
import {openStart} from '../support/settingsSteps';

for (const [sizeName, size] of Object.entries({regular: {}, small: SMALL_PHONE})) {
  const captureScreen = (app, screenName) => app.capture(`illustrations/${screenName}-${sizeName}`);

  test(`the empty screens of a ${sizeName} phone without a pack`, async ({openPreview}) => {
    const app = await openStart(openPreview, {scenario: 'paired', ...size});
    await app.pressButton('Offline maps');
    await captureScreen(app, 'offline-maps');

    await app.pressButton(/^Back$/);
    await app.pressButton('Prepare a route');
    await captureScreen(app, 'routes');

    await app.pressButton(/^Back$/);
    await app.pressButton('Create or join a pack');
    await captureScreen(app, 'no-packs');

    await app.pressButton('Join pack');
    await captureScreen(app, 'joining');
  });

  test(`the empty screens of a new pack on a ${sizeName} phone`, async ({openPreview}) => {
    const app = await openStart(openPreview, {scenario: 'alone', ...size});
    await app.openThread();
    await captureScreen(app, 'alone-chat');

    await pressTab(app.phone, 'Pack');
    await captureScreen(app, 'alone-pack');

    await admitMembers(app, ['Zoe']);
    await pressTab(app.phone, 'Chat');
    await captureScreen(app, 'empty-chat');

    // A narrow header has no room for the search button.
    if (size === SMALL_PHONE) {
      await app.pressButton(/^Direct messages/);
    }
    await app.pressButton(/^Search/);
    await captureScreen(app, 'search');
  });
}
