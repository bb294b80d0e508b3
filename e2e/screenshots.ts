import { test } from './support/test';
import { tourAwkward } from './support/awkwardTour';
import { tourDemo } from './support/demoTour';

// `npm run screenshots` writes every screen to build/screenshots, and the README's to docs/images.

const IN_README = {
  'dark-390': ['overview', 'policy', 'routes', 'user'],
  'light-390': ['check-access', 'policy-summary', 'nodes', 'rename-user'],
};

for (const colorScheme of ['light', 'dark']) {
  for (const [width, height, textScale = 1] of [
    [320, 568],
    [390, 844],
    [430, 932],
    [375, 667, 1.6],
  ]) {
    test(`${colorScheme} at ${width} points, text at ${textScale}`, async ({ app, page, serve }) => {
      test.slow();
      const set = `${colorScheme}-${width}`;
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height });
      let count = 10;
      const visit = async (name) => {
        await app.enlargeText(textScale);
        await page.waitForTimeout(400);
        await page.screenshot({ path: `build/screenshots/${set}/${count++}-${name}.png` });
        if (IN_README[set]?.includes(name))
          await page.screenshot({ path: `docs/images/${name}.png`, scale: 'css' });
      };
      await tourDemo(app, visit);
      await tourAwkward(app, serve, visit);
    });
  }
}
