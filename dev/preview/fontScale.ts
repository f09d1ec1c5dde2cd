import { Dimensions } from 'react-native';

// react-native-web has no text size setting. This module simulates one for the preview.

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

let currentScale = 1;
let observer: MutationObserver | undefined;
const originalStyles = new Map<HTMLElement, { fontSize: string; lineHeight: string }>();

export function setFontScale(fontScale: number): void {
  currentScale = fontScale;
  observer ??= new MutationObserver(scaleTextElements);
  observer.disconnect();
  if (fontScale !== 1) observer.observe(document.body, { childList: true, subtree: true });
  window.visualViewport?.dispatchEvent(new Event('resize'));
  scaleTextElements();
}

/** Call before the first render, so that this listener runs ahead of `useWindowDimensions`. */
export function reportFontScaleInDimensions(): void {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentScale;
  });
}

/** A production bundle hashes its class names, so text is recognised by its content. */
function showsText(element: HTMLElement): boolean {
  return element.matches('input, textarea') || [...element.childNodes].some((node) => node instanceof Text);
}

function scaleTextElements() {
  originalStyles.forEach((style, element) => Object.assign(element.style, style));
  originalStyles.clear();
  if (currentScale === 1) return;

  const elements = [...document.body.querySelectorAll<HTMLElement>('*')].filter(showsText);
  // Measure every element before changing any, because nested text inherits its size.
  const scaledStyles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(currentScale, getMaxScale(element));
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    };
  });
  elements.forEach((element, index) => {
    originalStyles.set(element, { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight });
    Object.assign(element.style, scaledStyles[index]);
  });
}

/** react-native-web keeps the scaling props out of the DOM, so they are read from React's fiber. */
function getMaxScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}
