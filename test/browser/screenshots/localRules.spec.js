import {createI18n} from '../../../src/locales/i18n';
import {getButton, pressTab} from '../support/commonSteps';
import {startHold} from '../support/holdSteps';
import {SMALL_PHONE} from '../support/phoneSizes';
import {test} from '../support/preview';
import {openStart} from '../support/settingsSteps';

const MOUNT_WHITNEY = {latitude: 36.579, longitude: -118.292};
const VARIANTS = {regular: {locale: 'en-GB'}, 'small-de': {locale: 'de', ...SMALL_PHONE}};

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test(`a phone in the United States, ${variantName}`, async ({openPreview}) => {
    const t = createI18n().getFixedT(options.locale);
    const app = await openStart(openPreview, {scenario: 'alone', ...options});
    const captureState = (name, text) => app.captureState(`abroad/${name}-${variantName}`, text);
    await app.setControls({position: MOUNT_WHITNEY});
    await app.pressButton(t('common.continue'));
    await pressTab(app.phone, t('tabs.map'));
    await captureState('banner', t('settings.band.prohibitedTitle'));

    await app.pressButton(t('settings.band.prohibitedTitle'));
    await captureState('band', t('settings.band.headline'));

    await startHold(app.page, getButton(app.phone, 'SOS'));
    const callLabel = t('sos.call', {emergencyNumber: '911'});
    await getButton(app.phone, callLabel).waitFor();
    await app.page.mouse.up();
    await captureState('sos', '911');
  });
}
