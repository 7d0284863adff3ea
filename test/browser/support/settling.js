/**
 * Resolves once the document's fonts have loaded and it has stopped changing. It runs in the
 * browser, so it uses nothing outside its own body.
 */
export const waitUntilSettled = async () => {
  const QUIET_MS = 250;
  const QUIET_FRAME_COUNT = 4;
  // A looping animation never stops changing.
  const TIMEOUT_MS = 2500;

  await document.fonts.ready;
  const startedAt = performance.now();
  let changedAt = startedAt;
  let frameCount = 0;
  const observer = new MutationObserver(() => {
    changedAt = performance.now();
    frameCount = 0;
  });
  observer.observe(document, {subtree: true, childList: true, attributes: true});

  const isQuiet = () =>
    frameCount >= QUIET_FRAME_COUNT && performance.now() - changedAt >= QUIET_MS;
  while (!isQuiet() && performance.now() - startedAt < TIMEOUT_MS) {
    await new Promise(requestAnimationFrame);
    frameCount += 1;
  }
  observer.disconnect();
};
