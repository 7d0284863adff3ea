/**
 * An init script that applies the system font scale, which react-native-web ignores. It runs in
 * the browser, so it uses nothing outside its own body.
 */
export const emulateFontScale = fontScale => {
  if (window === window.parent) {
    return;
  }
  // react-native-web sets `dir` on every outermost Text and every TextInput.
  const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`[data-font-scaled] {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height) !important;
  }`);
  document.adoptedStyleSheets = [styleSheet];

  // The props do not reach the DOM, so they are read from React's fiber tree.
  const findProp = (element, name) => {
    const outerElement = element.closest('[dir=auto]').parentElement;
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber$'))];
    while (fiber && fiber.stateNode !== outerElement) {
      if (fiber.memoizedProps?.[name] !== undefined) {
        return fiber.memoizedProps[name];
      }
      fiber = fiber.return;
    }
    return undefined;
  };

  // Icons set allowFontScaling to false. A maxFontSizeMultiplier of 0 means no limit.
  const getScale = element =>
    findProp(element, 'allowFontScaling') === false
      ? 1
      : Math.min(fontScale, findProp(element, 'maxFontSizeMultiplier') || Infinity);

  const measureText = element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {element, fontSize, lineHeight};
  };

  const scaleTexts = () => {
    styleSheet.disabled = true;
    const texts = [...document.querySelectorAll(TEXT_SELECTOR)].map(measureText);
    for (const {element, fontSize, lineHeight} of texts) {
      const scale = getScale(element);
      const scaleLength = length => (length === 'normal' ? length : `calc(${length} * ${scale})`);
      element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
      element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
      element.dataset.fontScaled = '';
    }
    styleSheet.disabled = false;
  };

  new MutationObserver((records, observer) => {
    if (records.some(({type, target}) => type === 'childList' || target.matches(TEXT_SELECTOR))) {
      scaleTexts();
      // Discards the mutations that scaleTexts has just made.
      observer.takeRecords();
    }
  }).observe(document, {subtree: true, childList: true, attributeFilter: ['class', 'style']});
};
