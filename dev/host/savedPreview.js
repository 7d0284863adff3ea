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

  // One synchronous write for all devices, so that their logs and receipts stay consistent.
  const saveSnapshot = snapshot =>
    localStorage.setItem(storageKey, JSON.stringify({...snapshot, savedAt: Date.now()}));

  const openPreview = async () => {
    if (!Object.hasOwn(SCENARIOS, scenarioName)) {
      const names = Object.keys(SCENARIOS).join(', ');
      throw new RangeError(`scenario must be one of ${names}, got "${scenarioName}"`);
    }
    const snapshot = loadSnapshot() ?? (await buildScenario(scenarioName));
    saveSnapshot(snapshot);
    const preview = await startPreview({snapshot, phoneCount});
    const savePreview = () => saveSnapshot(preview.getSnapshot());
    const {signal} = savingController;
    window.addEventListener('pagehide', savePreview, {signal});
    document.addEventListener('visibilitychange', savePreview, {signal});
    return preview;
  };

  const resetPreview = () => {
    savingController.abort();
    localStorage.removeItem(storageKey);
    window.location.reload();
  };

  return {openPreview, resetPreview};
};
