import { calculateContrast } from '../utils/course/brandColor';
import { darkTheme, lightTheme, resolveColor } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const TONES = Object.keys(lightTheme.tones);
const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', ...TONES].flatMap((name) => [
    [name, 'background'],
    [name, 'surface'],
  ]),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, theme) => {
  test.each(TEXT_PAIRS)('%s is legible on %s', (foreground, background) => {
    const contrast = calculateContrast(resolveColor(theme, foreground), theme.colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('an input’s border is visible on its surface', () => {
    const { inputBorder, surface } = theme.colors;

    expect(calculateContrast(inputBorder, surface)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });

  test.each(TONES)('a %s badge is legible', (tone) => {
    const { foreground, background } = theme.tones[tone];

    expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['onHeader', 'onHeaderSecondary', 'accent'])('%s is legible on the header', (name) => {
    const contrasts = theme.headerGradient.map((stop) =>
      calculateContrast(theme.colors[name], stop),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
