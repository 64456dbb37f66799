import type { Locator } from '@playwright/test';

type Offset = { deltaX?: number; deltaY?: number };

type Touch = {
  moveTouch: (offset: Offset) => Promise<void>;
  endTouch: () => Promise<void>;
};

const MOVE_STEP_COUNT = 20;
/** A touch that rests this long before its release has no velocity. */
const REST_DURATION_MS = 200;

/** Starts a real touch at the center of `target`, and holds it still for `holdDurationMs`. */
export async function startTouch(target: Locator, holdDurationMs = 0): Promise<Touch> {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (box === null) {
    throw new Error(`target has no bounding box: ${target}`);
  }
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  await page.waitForTimeout(holdDurationMs);

  return {
    moveTouch: async ({ deltaX = 0, deltaY = 0 }) => {
      for (let stepIndex = 0; stepIndex < MOVE_STEP_COUNT; stepIndex += 1) {
        point.x += deltaX / MOVE_STEP_COUNT;
        point.y += deltaY / MOVE_STEP_COUNT;
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },
    endTouch: async () => {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function dragByTouch(
  target: Locator,
  { holdDurationMs, ...offset }: Offset & { holdDurationMs?: number },
): Promise<void> {
  const touch = await startTouch(target, holdDurationMs);
  await touch.moveTouch(offset);
  await target.page().waitForTimeout(REST_DURATION_MS);
  await touch.endTouch();
}
