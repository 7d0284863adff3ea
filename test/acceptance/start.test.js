import {APP_PHONE} from '../support/appPhone';
import {renderPhones} from '../support/renderPhones';
import {createTestPack} from '../support/testWorld';

test('"Continue" opens a stored pack without a radio', async () => {
  const world = await createTestPack({memberCount: 1, type: APP_PHONE, isPaired: false});
  const [view] = await renderPhones(world, world.phones);

  await view.pressButton('Continue');

  expect(view.getByRole('tab', {name: 'Chat'})).toBeSelected();
});
