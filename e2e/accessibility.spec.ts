import { source as axeSource } from 'axe-core';
import { expect, test } from './support/test';
import { tourAwkward } from './support/awkwardTour';
import { tourDemo } from './support/demoTour';

/** Runs in the page. Gives what a person with a thumb, or a screen reader, would trip over. */
async function audit() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (each) => each.checkVisibility() && !each.closest('[aria-hidden="true"]'),
    );
  const scrollsSideways = (each) =>
    each && (/auto|scroll/.test(getComputedStyle(each).overflowX) || scrollsSideways(each.parentElement));
  const describe = (each) => each.ariaLabel ?? each.textContent;
  return [
    ...serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
    ...shown('button, input, [role="tab"], [role="switch"], [role="checkbox"]')
      .filter((each) => each.offsetWidth < 44 || each.offsetHeight < 44)
      .map((each) => `too small: ${describe(each)}`),
    ...shown('button, input, [dir="auto"]')
      .filter((each) => each.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(each))
      .map((each) => `off screen: ${describe(each)}`),
  ];
}

for (const [colorScheme, width, tour] of [
  ['light', 320, (app, _serve, visit) => tourDemo(app, visit)],
  ['dark', 320, tourAwkward],
]) {
  test(`every ${colorScheme} screen at ${width} points passes axe, with thumb-sized controls and nothing cut off`, async ({
    app,
    page,
    serve,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.setViewportSize({ width, height: 640 });
    await page.evaluate(axeSource);
    const found = [];
    await tour(app, serve, async (name) => {
      // Contrast cannot be judged while a toast fades.
      await page.addStyleTag({
        content: '[data-testid="toast"] { display: none }',
      });
      // A phone has no pointer to hover with.
      await page.mouse.move(0, 0);
      found.push(...(await page.evaluate(audit)).map((finding) => `${name}: ${finding}`));
    });
    expect(found).toEqual([]);
  });
}
