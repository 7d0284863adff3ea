import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';

import {getButton, pressElement} from '../support/commonSteps';
import {test} from '../support/preview';
import {waitUntilSettled} from '../support/settling';

const RUN_COUNT = 5;

/**
 * Sets `window.pressDuration` to a promise of the milliseconds from the next click until a frame
 * with `resultText` in the viewport has been painted. It runs in the browser.
 */
const startMeasurement = (_, resultText) => {
  const TIMEOUT_MS = 15_000;

  const isResultShown = () => {
    const xpath = `//*[not(self::textarea)][text()="${resultText}"]`;
    const match = document.evaluate(xpath, document, null, XPathResult.FIRST_ORDERED_NODE_TYPE);
    const box = match.singleNodeValue?.getBoundingClientRect();
    return (
      box?.bottom > 0 &&
      box.top < window.innerHeight &&
      match.singleNodeValue.checkVisibility({opacityProperty: true})
    );
  };

  const measureDuration = async () => {
    const click = await new Promise(resolve => {
      window.addEventListener('click', resolve, {capture: true, once: true});
    });
    do {
      if (performance.now() - click.timeStamp > TIMEOUT_MS) {
        throw new Error(`resultText "${resultText}" was not shown within ${TIMEOUT_MS} ms`);
      }
      await new Promise(requestAnimationFrame);
    } while (!isResultShown());
    // A timer that is set in an animation frame callback fires after that frame's paint.
    await new Promise(resolve => setTimeout(resolve));
    return performance.now() - click.timeStamp;
  };

  window.pressDuration = measureDuration();
};

/** Opens each screen for the first time since the page was loaded. Returns durations by action. */
const measureRun = async (preview, messageText) => {
  const [phone] = preview.phones;
  const measurePress = async (element, resultText) => {
    await preview.runInPhone(waitUntilSettled);
    await preview.runInPhone(startMeasurement, resultText);
    await pressElement(element);
    return preview.runInPhone(() => window.pressDuration);
  };
  const getTab = name => phone.getByRole('tab', {name});

  const openChat = await measurePress(
    getButton(phone, 'Continue'),
    'The last group has passed the hut.',
  );

  await phone.getByRole('textbox', {name: 'Message'}).fill(messageText);
  const sendText = await measurePress(getButton(phone, 'Send'), messageText);

  const bubble = phone.getByTestId('timeline').getByText(messageText);
  const openDeliveryDetails = await measurePress(bubble, 'Not confirmed yet');
  await pressElement(getButton(phone, 'Close'), {position: {x: 20, y: 70}});

  const openMap = await measurePress(getTab('Map'), 'Share my position');
  const openPackTab = await measurePress(getTab('Pack'), 'Members · 64 of 64');
  return {openChat, openMap, openPackTab, openDeliveryDetails, sendText};
};

const getMedian = values => sortBy(values)[Math.floor(values.length / 2)];

test('time from a press to its result in a full pack', async ({openPreview}) => {
  const preview = await openPreview({scenario: 'full-pack'});

  const runs = [];
  for (let runNumber = 1; runNumber <= RUN_COUNT; runNumber++) {
    await preview.reloadPage();
    runs.push(await measureRun(preview, `Radio check ${runNumber}`));
  }

  console.table(
    mapValues(runs[0], (_, action) => ({
      medianMs: Math.round(getMedian(runs.map(run => run[action]))),
    })),
  );
});
