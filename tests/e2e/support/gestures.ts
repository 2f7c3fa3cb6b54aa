import type { Locator } from '@playwright/test';

const PINCH_STEP_COUNT = 12;

/** Moves two fingers about the centre of `target` until their distance has changed by `scale`. */
export async function pinchElement(target: Locator, scale: number): Promise<void> {
  const box = (await target.boundingBox())!;
  const centre = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const startOffset = (box.width * 0.4) / Math.max(scale, 1);
  const session = await target.page().context().newCDPSession(target.page());

  for (let step = 0; step <= PINCH_STEP_COUNT; step++) {
    const offset = startOffset * (1 + ((scale - 1) * step) / PINCH_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: centre.x - offset, y: centre.y },
        { id: 1, x: centre.x + offset, y: centre.y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Taps one point twice, so that the second tap lands on whatever the first has put there. */
export async function doubleTapElement(target: Locator): Promise<void> {
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  await target.page().mouse.dblclick(box.x + box.width / 2, box.y + box.height / 2);
}
