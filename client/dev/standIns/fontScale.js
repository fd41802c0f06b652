import { Dimensions } from "react-native";

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

const scaledElements = new WeakSet();

/** Emulates a phone's text size setting, which react-native-web does not implement. */
export function emulateFontScale(fontScale) {
  function reportFontScale() {
    Dimensions.get("window").fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);

  const observer = new MutationObserver(() => scaleNewText(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
}

function scaleNewText(fontScale) {
  // In reverse order, nested text is measured before the size that it inherits is scaled.
  for (const element of [...document.querySelectorAll(TEXT_SELECTOR)].reverse()) {
    if (scaledElements.has(element)) continue;
    scaledElements.add(element);
    const scale = Math.min(fontScale, findMaxFontScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

// The props that limit scaling never reach the DOM, so they are read from React's fiber tree.
function findMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}
