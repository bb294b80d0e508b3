import { darkPalette, lightPalette } from './colors';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('all text in the %s theme has 4.5:1 contrast', (_, palette) => {
  const tones = Object.keys(palette.wash);
  const pairs = [
    ...[...tones, 'strong', 'faint'].flatMap((text) =>
      ['page', 'pageFade', 'card', 'field'].map((ground) => [palette[text], palette[ground]]),
    ),
    ...tones.flatMap((tone) =>
      [tone, 'strong', 'quiet', 'accent'].map((text) => [palette[text], palette.wash[tone]]),
    ),
    [palette.danger, palette.wash.warning],
    [palette.onAccent, palette.accent],
    [palette.onAccent, palette.accentFade],
  ];
  expect(pairs.filter(([text, ground]) => contrast(text, ground) < 4.5)).toEqual([]);
});
