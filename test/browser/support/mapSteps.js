import {openTab, pressButtons} from './commonSteps';

/** Opens the preview on the Map tab, and adds the steps of the map to its controls. */
export const openMap = async (openPreview, options) => {
  const preview = await openPreview({scenario: 'trip', ...options});
  const {mouse} = preview.page;
  const [phone] = preview.phones;
  await openTab(phone, 'Map');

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
    addCountry: async name => {
      await pressButtons(phone, 'Add a country');
      await phone.getByRole('searchbox').fill(name);
      await pressButtons(phone, name);
    },
  };
};
