import {useColorScheme} from 'react-native';

import {DARK_PALETTE, DAYLIGHT_PALETTE} from '../../src/assets/palette';
import {restartApp} from '../../src/redux/app';
import {MINUTE_MS} from '../../src/timeUnits';
import {startChat} from './chat/chatSteps';

const chooseAppearance = async name => {
  const {ana, chat} = await startChat(1);
  await chat.pressTab('Settings');
  await chat.pressButton(/Appearance/);
  await chat.pressElement(chat.getByRole('radio', {name}));
  return {ana, view: chat};
};

describe('appearance', () => {
  test('is dark by default', async () => {
    const {chat} = await startChat(1);

    expect(chat.getByText('Only you so far')).toHaveStyle({color: DARK_PALETTE.text});
  });

  test('changes the sample at once', async () => {
    const {view} = await chooseAppearance(/Daylight/);

    expect(view.getByText('How far is the hut?')).toHaveStyle({color: DAYLIGHT_PALETTE.text});
  });

  test('follows a phone in light mode', async () => {
    useColorScheme.mockReturnValue('light');

    const {view} = await chooseAppearance(/Same as the phone/);

    expect(view.getByText('How far is the hut?')).toHaveStyle({color: DAYLIGHT_PALETTE.text});
  });

  test("applies to the system's dialogs, also after a restart", async () => {
    const {ana, view} = await chooseAppearance(/Daylight/);

    await view.runAction(() => ana.runtime.store.dispatch(restartApp()));

    expect(ana.services.systemAppearance.getAppearance()).toBe('daylight');
  });
});

test('times follow a change of the time zone while the app runs', async () => {
  const {ana, chat, simulation} = await startChat(1);
  ana.services.clock.shiftTime(Date.parse('2028-06-14T10:15Z') - simulation.clock.getTime());
  await chat.sendText('At the border');

  ana.services.appInfo.getTimeSettings = () => ({timeZone: 'Europe/Kyiv', uses24HourClock: false});
  await chat.advanceTime(MINUTE_MS);

  expect(chat.getByText('1:15 pm')).toBeOnTheScreen();
});
