import type { Locator } from '@playwright/test';

export async function swipeLeft(element: Locator): Promise<void> {
  const { mouse } = element.page();
  await element.hover();
  const box = await element.boundingBox();
  if (!box) {
    throw new Error('element has no bounding box');
  }
  await mouse.down();
  await mouse.move(box.x + 10, box.y + box.height / 2, { steps: 8 });
  await mouse.up();
}
