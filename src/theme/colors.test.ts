import { darkColors, gradients, lightColors, TONES } from './colors';

function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first, second) {
  const [darker, lighter] = [first, second].map(calculateLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_ON_BACKGROUND_PAIRS = [
  ...['text', 'textMuted', ...TONES].flatMap((text) =>
    ['background', 'surface', 'inset', 'accentTint', 'primaryTint'].map((background) => [
      text,
      background,
    ]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['text', 'surfaceRaised'],
  ['inverseText', 'inverseSurface'],
  ['onBrandMuted', 'brand'],
  ['onGold', 'goldBright'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text colour of the %s theme has a contrast of 4.5:1', (_name, colors) => {
  const failingPairs = TEXT_ON_BACKGROUND_PAIRS.filter(
    ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

test('white text has a contrast of 4.5:1 on every background gradient', () => {
  const { progress, ...backgroundGradients } = gradients;
  const failingStops = Object.values(backgroundGradients)
    .flat()
    .filter((stop) => calculateContrast(lightColors.onBrand, stop) < 4.5);

  expect(failingStops).toEqual([]);
});
