import type { BrowserContextOptions } from "@playwright/test";

const touch = (
  width: number,
  height: number,
  deviceScaleFactor: number,
): BrowserContextOptions => ({
  viewport: { width, height },
  deviceScaleFactor,
  hasTouch: true,
  isMobile: true,
});

export const PHONE = touch(390, 844, 3);
export const SMALL_PHONE = touch(320, 568, 2);
export const PHONE_ON_ITS_SIDE = touch(667, 375, 2);
export const TABLET = touch(1024, 768, 2);
export const DESKTOP: BrowserContextOptions = {
  viewport: { width: 1440, height: 900 },
  deviceScaleFactor: 1,
  hasTouch: false,
  isMobile: false,
};
