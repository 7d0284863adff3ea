import {TRANSLATIONS} from '../../../src/locales/translations';
import {openTab, pressButtons} from './commonSteps';

/** Adds the steps of the map to the controls of `preview`. */
export const addMapSteps = preview => {
  const {mouse} = preview.page;
  const [phone] = preview.phones;

  return {
    ...preview,
    phone,
    pressButtons: (...names) => pressButtons(phone, ...names),
    pressBackdrop: () => mouse.click(10, 60),
    longPressAt: (x, y) => mouse.click(x, y, {delay: 900}),
    dragMap: async (start, end) => {
      await mouse.move(...start);
      await mouse.down();
      await mouse.move(...end, {steps: 8});
      await mouse.up();
    },
    /** Takes the name of a sample file, or a file for Playwright's file chooser. */
    importFile: async file => {
      const chooser = file.buffer && preview.page.waitForEvent('filechooser');
      await pressButtons(phone, 'Import a GPX file');
      await preview.systems[0]
        .getByRole('button', {name: chooser ? 'Choose a file' : file})
        .click();
      await (await chooser)?.setFiles(file);
      await phone.getByText(/^(Keep on this phone|Nothing was imported)$/).waitFor();
    },
    /** Live sharing, two SOS and a lost radio. `texts` are those of the app's language. */
    raiseEveryBanner: async (texts = TRANSLATIONS.en) => {
      await pressButtons(phone, texts.map.liveSharing.title, texts.map.liveSharing.start);
      for (const callsign of ['Jonas', 'Ilka']) {
        await preview.runInHost(({getMember}, name) => getMember(name).startSos(), callsign);
        await pressButtons(phone, texts.sos.incoming.silence);
      }
      await preview.setControls({bluetoothState: 'off'});
    },
    addCountry: async name => {
      await pressButtons(phone, 'Add a country');
      await phone.getByRole('searchbox').fill(name);
      await pressButtons(phone, name);
    },
  };
};

/** Opens the preview on the Map tab. */
export const openMap = async (openPreview, options) => {
  const preview = await openPreview({scenario: 'trip', ...options});
  await openTab(preview.phones[0], 'Map');
  return addMapSteps(preview);
};
