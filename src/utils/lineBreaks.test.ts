import { insertNoBreakSpaces } from './lineBreaks';

test.each(['15 min', '7,275 m²', '0.8 L/ha', '16 °C'])('%s cannot break across lines', (text) => {
  expect(insertNoBreakSpaces(text)).toBe(text.replace(' ', '\u00A0'));
});

test.each(['18 holes', '2 máquinas'])('%s has no unit and is unchanged', (text) => {
  expect(insertNoBreakSpaces(text)).toBe(text);
});
