import {buildScenario, SCENARIOS} from '../scenarios';
import {startPreview} from '../simulation/preview';

/** Keeps one snapshot per scenario in localStorage. */
export const createSavedPreview = ({scenarioName, phoneCount}) => {
  const storageKey = `ridgecall-preview/${scenarioName}`;
  const savingController = new AbortController();

  // The clock keeps its offset from real time while the page is closed.
  const loadSnapshot = () => {
    const saved = JSON.parse(localStorage.getItem(storageKey));
    return saved && {...saved, time: saved.time + Date.now() - saved.savedAt};
  };

  // One synchronous write for all devices, so that their logs and acks stay consistent.
  const saveSnapshot = preview =>
    localStorage.setItem(
      storageKey,
      JSON.stringify({...preview.getSnapshot(), savedAt: Date.now()}),
    );

  const openPreview = async () => {
    if (!Object.hasOwn(SCENARIOS, scenarioName)) {
      const names = Object.keys(SCENARIOS).join(', ');
      throw new RangeError(`scenario must be one of ${names}, got "${scenarioName}"`);
    }
    const snapshot = loadSnapshot() ?? (await buildScenario(scenarioName));
    const preview = await startPreview({snapshot, phoneCount});
    const {signal} = savingController;
    window.addEventListener('pagehide', () => saveSnapshot(preview), {signal});
    document.addEventListener('visibilitychange', () => saveSnapshot(preview), {signal});
    return preview;
  };

  const resetPreview = () => {
    savingController.abort();
    localStorage.removeItem(storageKey);
    window.location.reload();
  };

  return {openPreview, resetPreview};
};
