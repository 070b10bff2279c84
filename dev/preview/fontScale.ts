import { Dimensions, type TextProps } from 'react-native';

// react-native-web ignores the system's text size. This module applies one by React Native's rules.

declare global {
  var setPreviewFontScale: (fontScale: number) => void;
}

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

const TEXT_SELECTOR = '[dir="auto"], input, textarea';

let currentFontScale = 1;
const scaledElements = new Set<HTMLElement>();

/** The scaling props do not reach the DOM, so they are read from the components above `element`. */
function getMaxFontScale(element: HTMLElement): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleNewTexts(): void {
  const texts = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))
    .filter((element) => !scaledElements.has(element))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = Math.min(currentFontScale, getMaxFontScale(element));
      return { element, fontSize, lineHeight, scale };
    });
  for (const { element, fontSize, lineHeight, scale } of texts) {
    if (scale === 1) continue;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    scaledElements.add(element);
  }
}

function restoreTexts(): void {
  for (const { style } of scaledElements) Object.assign(style, { fontSize: '', lineHeight: '' });
  scaledElements.clear();
}

/** Defines `setPreviewFontScale`, for the browser's console and for Playwright. */
export function installFontScale(): void {
  const observer = new MutationObserver(scaleNewTexts);
  // This listener runs before those of `useWindowDimensions`, which receive the same object.
  Dimensions.addEventListener(
    'change',
    () => (Dimensions.get('window').fontScale = currentFontScale),
  );

  globalThis.setPreviewFontScale = (fontScale) => {
    currentFontScale = fontScale;
    observer.disconnect();
    restoreTexts();
    if (fontScale !== 1) {
      scaleNewTexts();
      observer.observe(document.body, { childList: true, subtree: true });
    }
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
