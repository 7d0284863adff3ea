import {registerRootComponent} from 'expo';

import HostRoot from './HostRoot';
import {readOptions} from '../panel/options';
import {createSavedPreview} from './savedPreview';

/** Runs the simulation and shows the phones. Their iframes and the tests use `window.preview`. */
export const startHost = () => {
  const options = readOptions();
  const {openPreview, resetPreview} = createSavedPreview(options);
  const previewPromise = openPreview().then(preview => {
    window.preview = preview;
    return preview;
  });
  registerRootComponent(() => (
    <HostRoot previewPromise={previewPromise} options={options} onReset={resetPreview} />
  ));
};
