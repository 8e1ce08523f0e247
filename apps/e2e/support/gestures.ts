import type { Locator, Page } from "@playwright/test";

/** Longer than React Native's 500 ms long-press delay and any drag's activation delay. */
const HOLD_DURATION_MS = 800;
const DRAG_STEP_COUNT = 12;
const SWIPE_DISTANCE = 140;

export async function longPress(target: Locator): Promise<void> {
  await target.click({ delay: HOLD_DURATION_MS });
}

/** Presses and holds `source`, and leaves the pointer down. */
export async function startDrag(source: Locator): Promise<void> {
  const page = source.page();
  await source.hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
}

/** Moves the pointer in steps to the center of `target`. */
export async function movePointerTo(target: Locator): Promise<void> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target.toString()} has no bounding box`);
  const { mouse } = target.page();
  await mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: DRAG_STEP_COUNT });
}

export async function dragAndDrop(source: Locator, target: Locator): Promise<void> {
  await startDrag(source);
  await movePointerTo(target);
  await source.page().mouse.up();
}

/**
 * Counts the touches that the page receives during `performSteps`. A tap, a long press, a swipe
 * and the keyboard's return key are one each. Typed characters are not counted.
 */
export async function countTouches(page: Page, performSteps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { touchCount: 0 };
    const options = { capture: true };
    window.addEventListener("pointerdown", () => (state.touchCount += 1), options);
    window.addEventListener(
      "keydown",
      ({ key }) => (state.touchCount += key === "Enter" ? 1 : 0),
      options,
    );
    return state;
  });
  await performSteps();
  return counter.evaluate(({ touchCount }) => touchCount);
}

/** Drags `target` sideways by `distance` points from its center, and leaves the pointer down. */
export async function startSwipe(target: Locator, distance: number): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target.toString()} has no bounding box`);
  const { mouse } = target.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, {
    steps: DRAG_STEP_COUNT,
  });
}

export async function swipeRow(target: Locator, direction: "left" | "right"): Promise<void> {
  await startSwipe(target, direction === "left" ? -SWIPE_DISTANCE : SWIPE_DISTANCE);
  await target.page().mouse.up();
}
