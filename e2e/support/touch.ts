import type { CDPSession, Locator } from '@playwright/test';

type Point = { x: number; y: number };

const MOVE_STEP_COUNT = 6;

export async function getCentre(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** A sortable ignores touches until it has measured its item and positioned it absolutely. */
export function waitForSortable(item: Locator) {
  return item
    .page()
    .locator('[style*="contain: layout"] [style*="position: absolute"]', { has: item })
    .first()
    .waitFor();
}

/** One finger on the screen. It goes through Chromium's input pipeline, because Playwright itself can only tap. */
export class Touch {
  private constructor(
    private readonly session: CDPSession,
    private point: Point
  ) {}

  static async start(locator: Locator) {
    await locator.scrollIntoViewIfNeeded();
    const session = await locator.page().context().newCDPSession(locator.page());
    const point = await getCentre(locator);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
    return new Touch(session, point);
  }

  async moveTo(end: Point) {
    const start = this.point;
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      this.point = { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
      await this.session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [this.point] });
    }
  }

  async release() {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async cancel() {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  }
}
