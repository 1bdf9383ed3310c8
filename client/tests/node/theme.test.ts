import { expect, test } from 'vitest';
import { darkTheme, lightTheme, type Theme } from '../../src/constants/theme';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colorPair: string[]) {
  const luminances = colorPair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextColorPairs({ colors, tones }: Theme) {
  const toneColors = Object.values(tones);
  const textColors = [colors.text, colors.secondaryText, ...toneColors.map(({ main }) => main)];
  return [
    ...textColors.flatMap((color) => [
      [color, colors.page],
      [color, colors.card],
    ]),
    ...toneColors.flatMap(({ main, tint }) => [
      [main, tint],
      [colors.onFill, main],
    ]),
  ];
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('all text of the %s theme reaches a contrast of 4.5', (_name, theme) => {
  expect(listTextColorPairs(theme).filter((colorPair) => computeContrast(colorPair) < 4.5)).toEqual([]);
});
