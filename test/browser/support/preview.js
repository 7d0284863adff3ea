import {expect, test as baseTest} from '@playwright/test';

import {recordClickTimes} from './commonSteps';
import {emulateFontScale} from './fontScale';
import {createPreviewControls} from './previewControls';
import {createScenarioCache} from './scenarioCache';

// Room for the panel and for each frame, so that no phone is scaled down.
const PANEL_WIDTH = 400;
const FRAME_MARGIN = {width: 80, height: 120};

const HIDDEN_OVERLAY_CSS = ['edge-tab', 'notification-banner', 'sound-badges']
  .map(testId => `[data-testid=${testId}] {display: none !important}`)
  .join('\n');

const getViewport = ({phoneCount, width, height}) =>
  phoneCount === 1
    ? {width, height}
    : {
        width: PANEL_WIDTH + phoneCount * (width + FRAME_MARGIN.width),
        height: height + FRAME_MARGIN.height,
      };

const addStyleSheet = css => {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets.push(styleSheet);
};

export const test = baseTest.extend({
  scenarioCache: [createScenarioCache(), {scope: 'worker'}],

  /** The console errors and uncaught exceptions so far. Any that remain fail the test. */
  pageErrors: async ({browser}, provideFixture) => {
    const pageErrors = [];
    await provideFixture(pageErrors);
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(pageErrors, 'console errors and uncaught exceptions').toEqual([]);
  },

  /** Opens a scenario in a new browser context. docs/development.md lists the options. */
  openPreview: async ({browser, pageErrors, scenarioCache}, provideFixture) => {
    const openPreview = async ({
      scenario = 'fresh',
      phoneCount = 1,
      width = 390,
      height = 844,
      locale = 'en-GB',
      fontScale = 1,
      hasAutomaticReplies = false,
      hasOverlays = false,
    } = {}) => {
      const viewport = getViewport({phoneCount, width, height});
      const storageState = scenarioCache.getStorageState(scenario);
      const context = await browser.newContext({
        viewport,
        locale,
        storageState,
        colorScheme: 'dark',
      });
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack || error.message));
      page.on('console', message => message.type() === 'error' && pageErrors.push(message.text()));

      // Cuts off the development server's hot reloading, so that an edit cannot disturb a test.
      await page.routeWebSocket(/\/(hot|message)$/, () => {});
      await page.addInitScript(recordClickTimes);
      if (fontScale !== 1) {
        await page.addInitScript(emulateFontScale, fontScale);
      }
      if (!hasOverlays) {
        await page.addInitScript(addStyleSheet, HIDDEN_OVERLAY_CSS);
      }

      const preview = createPreviewControls(page, {
        phoneCount,
        fontScale,
        hasAutomaticReplies,
        pageErrors,
      });
      const query = new URLSearchParams({scenario, phones: phoneCount, size: `${width}x${height}`});
      await preview.loadPage(`/?${query}`);
      await scenarioCache.saveScenario(scenario, context);
      return preview;
    };
    await provideFixture(openPreview);
  },
});

export {expect};
