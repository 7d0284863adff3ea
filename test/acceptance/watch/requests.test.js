import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {renderPackTab} from '../../support/membershipScreens';
import {injectMessage} from '../../support/testFrames';
import {chooseSharing, movePhones, pressNotificationButton} from '../../support/watchSteps';
import {renderChat, renderChats, scrollToTop, startChat, startLongChat} from '../chat/chatSteps';
import {createAppPack} from '../commonSteps';

const ROUND_TRIP_MS = 2 * MINUTE_MS;

const listShownTexts = ({services}) =>
  services.notifications.listShown().map(({title, body}) => `${title}: ${body}`);

describe('Locate', () => {
  /** Ana locates Ben, who is 1.1 km to the north. */
  const locateBen = async (sharingChoice, prepareBen) => {
    const simulation = await createAppPack(2);
    movePhones([simulation.ana], 0);
    movePhones([simulation.ben], 1100);
    await chooseSharing(simulation.ben, sharingChoice);
    prepareBen?.(simulation.ben);
    const view = await renderPackTab(simulation);
    await view.pressButton(/^Ben/);
    await view.pressButton('Locate');
    await view.advanceTime(ROUND_TRIP_MS);
    return {...simulation, view};
  };

  test('is answered by a phone whose owner allowed that, and tells them who asked', async () => {
    const {view, ben} = await locateBen('onRequest');

    expect(view.getByText('Ben answered')).toBeOnTheScreen();
    expect(view.getByText('1.1 km')).toBeOnTheScreen();
    expect(listShownTexts(ben)).toEqual([
      expect.stringMatching(/^Ana in Ridge: Asked where you are/),
    ]);
  });

  test.each([
    ["Ben's phone has no fix", 'onRequest', ({services}) => services.location.setPosition(null)],
    ['Ben not reached. Still trying.', 'onRequest', ({radio}) => radio.setInRange(false)],
    ['Waiting for Ben to answer', 'manual', null],
  ])('says "%s"', async (expectedText, sharingChoice, prepareBen) => {
    const {view} = await locateBen(sharingChoice, prepareBen);

    expect(view.getByText(expectedText)).toBeOnTheScreen();
    expect(view.queryByText('1.1 km')).toBeNull();
  });

  test.each([
    ['Send position', 'Ben answered'],
    ['Not now', 'Ben said not now'],
  ])('takes the answer "%s" from the notification', async (buttonTitle, expectedText) => {
    const {view, ben} = await locateBen('manual');

    await view.runAction(() => pressNotificationButton(ben, buttonTitle));
    await view.advanceTime(ROUND_TRIP_MS);

    expect(view.getByText(expectedText)).toBeOnTheScreen();
  });

  test('can be answered in the direct thread', async () => {
    const simulation = await createAppPack(2);
    const {ana, ben} = simulation;
    movePhones([ben], 0);
    await ana.sendContent({type: 'locate'}, {to: ben});
    await simulation.advanceTime(MINUTE_MS);
    const chat = await renderChat(simulation, ben, ana);

    await chat.pressButton('Send position');

    expect(chat.getByText('Your phone answered with your position.')).toBeOnTheScreen();
    expect(listShownTexts(ben)).toEqual([]);
  });
});

test.each(['Need help', 'Danger'])('%s comes with the position, as its sheet says', async label => {
  const simulation = await createAppPack(2);
  movePhones([simulation.ana], 0);
  movePhones([simulation.ben], 1100);
  const [anaChat, benChat] = await renderChats(simulation, simulation.phones);
  await benChat.pressButton('Stickers');
  expect(benChat.getByText('Need help and Danger also send your position.')).toBeOnTheScreen();

  await benChat.pressButton(label);
  await anaChat.advanceTime(MINUTE_MS);

  expect(anaChat.getByText(/^1.1 km north/i)).toBeOnTheScreen();
});

describe('a roll call', () => {
  const injectRollCall = (phone, {nodeId: senderNodeId}) =>
    injectMessage(phone, {senderNodeId, msgId: 1, content: {type: 'rollCall'}});

  const startRollCall = async (memberCount, prepareWorld) => {
    const simulation = await createAppPack(memberCount);
    prepareWorld?.(simulation);
    const view = await renderPackTab(simulation);
    await view.pressButton('Roll call');
    await view.advanceTime(MINUTE_MS);
    return {...simulation, view};
  };

  test('shows who answered what, who has not answered, and who was not reached', async () => {
    const {view, ben, cleo} = await startRollCall(5, ({edda}) => edda.radio.setInRange(false));

    await view.runAction(() => pressNotificationButton(ben, 'OK'));
    await view.runAction(() => pressNotificationButton(cleo, 'Need help'));
    await view.advanceTime(ROUND_TRIP_MS);

    expect(view.getByTestId('roll-call')).toHaveTextContent(
      /1 OKBen.*1 needs helpCleo.*1 has it, no answerDario.*1 not reachedEdda/,
    );
  });

  test('lists those who are OK last in its full list of names', async () => {
    const {view, ben, cleo} = await startRollCall(3);
    await view.runAction(() => pressNotificationButton(ben, 'OK'));
    await view.runAction(() => pressNotificationButton(cleo, 'Need help'));
    await view.advanceTime(ROUND_TRIP_MS);

    await view.pressElement(view.getByTestId('roll-call'));

    const headings = view.getAllByRole('heading', {name: /^1 /});
    expect(headings.map(heading => heading.props.children)).toEqual(['1 needs help', '1 OK']);
  });

  test('notifies the asker once of a member who needs help', async () => {
    const {view, ana, ben} = await startRollCall(3);

    await view.runAction(() => pressNotificationButton(ben, 'Need help'));
    await view.advanceTime(5 * MINUTE_MS);

    expect(ana.services.notifications.listHistory()).toMatchObject([
      {title: 'Ben in Ridge', body: 'Need help', channel: 'urgent'},
    ]);
  });

  test('is answered on its card, which says when the asker has the answer', async () => {
    const simulation = await createAppPack(2);
    await simulation.ana.sendContent({type: 'rollCall'});
    await simulation.advanceTime(MINUTE_MS);
    const chat = await renderChat(simulation, simulation.ben);

    await chat.pressButton('OK');
    expect(chat.getByText('Your answer is on its way to Ana')).toBeOnTheScreen();
    await chat.advanceTime(ROUND_TRIP_MS);

    expect(chat.getByText('Ana has your answer')).toBeOnTheScreen();
  });

  test('names the user first, as "You"', async () => {
    const simulation = await createAppPack(3);
    await simulation.ana.sendContent({type: 'rollCall'});
    await simulation.advanceTime(MINUTE_MS);

    const chat = await renderChat(simulation, simulation.cleo);

    expect(chat.getByText('You, Ben')).toBeOnTheScreen();
  });

  test('raises no notification while its card is in view', async () => {
    const {chat, ana, ben} = await startChat(2);

    await chat.runAction(() => injectRollCall(ana, ben));
    await chat.advanceTime(SECOND_MS);
    await chat.advanceTime(MINUTE_MS);

    expect(chat.getByText('Is everyone OK?')).toBeOnTheScreen();
    expect(ana.services.notifications.listHistory()).toEqual([]);
  });

  test('notifies a user who reads older messages', async () => {
    const {chat, ana, cleo} = await startLongChat(30);
    await scrollToTop(chat, 32);

    await chat.runAction(() => injectRollCall(ana, cleo));
    await chat.advanceTime(SECOND_MS);
    await chat.advanceTime(MINUTE_MS);

    expect(listShownTexts(ana)).toEqual(['Cleo in Ridge: Is everyone OK?']);
  });

  test('withdraws the notification of a member who no longer needs help', async () => {
    const {view, ana, ben} = await startRollCall(2);
    const {localId} = (await ben.listMessages()).at(-1);
    await view.runAction(() => pressNotificationButton(ben, 'Need help'));
    await view.advanceTime(ROUND_TRIP_MS);
    expect(listShownTexts(ana)).toEqual(['Ben in Ridge: Need help']);

    await view.runAction(() => ben.messaging.answerMessage({localId, answer: 'ok'}));
    await view.advanceTime(ROUND_TRIP_MS);

    expect(listShownTexts(ana)).toEqual([]);
  });
});

describe('Got it', () => {
  const answerText = async () => {
    const simulation = await createAppPack(2);
    const [anaChat, benChat] = await renderChats(simulation, simulation.phones);
    await anaChat.sendText('We turn at the saddle');
    await anaChat.advanceTime(MINUTE_MS);
    await benChat.runMessageAction('We turn at the saddle', 'Got it');
    await anaChat.advanceTime(ROUND_TRIP_MS);
    return {anaChat, benChat};
  };

  test('shows the sender a count that opens the names', async () => {
    const {anaChat} = await answerText();

    await anaChat.pressButton('1 has read it');

    expect(anaChat.getByLabelText('1 has read it')).toHaveTextContent(/Ben/);
  });

  test('can be taken back', async () => {
    const {anaChat, benChat} = await answerText();

    await benChat.runMessageAction('We turn at the saddle', 'Take back “Got it”');
    await anaChat.advanceTime(ROUND_TRIP_MS);

    expect(anaChat.queryByLabelText('1 has read it')).toBeNull();
  });
});

test("a sender's avatar opens the member sheet", async () => {
  const {chat, ben} = await startChat(2);
  await chat.runAction(() => ben.sendText('At the hut'));
  await chat.advanceTime(MINUTE_MS);

  await chat.pressButton('About Ben');

  expect(chat.getByRole('button', {name: 'Locate'})).toBeEnabled();
});
