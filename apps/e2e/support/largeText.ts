import type { Page } from "@playwright/test";

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/** Makes `useWindowDimensions` report `fontScale` from the next viewport change on. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    document.documentElement.dataset.fontScale = String(scale);
  }, fontScale);
}

/**
 * Scales the text that is on the page, as a phone's text size setting does. react-native-web drops
 * maxFontSizeMultiplier and allowFontScaling, so they are read from the element's React props.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const textElements = document.querySelectorAll<HTMLElement>(
      "[dir], [dir] span, [dir] a, input, textarea",
    );
    const measurements = [...textElements].map((element) => {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
      let maxScale: number | undefined;
      let fiber = (fiberEntry?.[1] ?? null) as ReactFiber | null;
      for (; fiber && maxScale === undefined; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        maxScale = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, factor: Math.min(scale, maxScale ?? scale) };
    });
    for (const { element, fontSize, lineHeight, factor } of measurements) {
      if (element.querySelector("div")) continue;
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== "normal")
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, fontScale);
}
