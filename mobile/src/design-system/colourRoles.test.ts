import { DARK, LIGHT, TEXT_PAIRS } from './colourRoles';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s theme', (_name, theme) => {
  const pairs = Object.entries(TEXT_PAIRS).flatMap(([text, grounds]) =>
    grounds.map((ground) => [text, ground]),
  );

  test.each(pairs)('%s text on %s has a contrast of 4.5', (text, ground) => {
    expect(contrast(theme[text], theme[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['outline', 'pickedEdge', 'edge'])('the %s border has a contrast of 3', (border) => {
    for (const ground of ['page', 'card']) {
      expect(contrast(theme[border], theme[ground])).toBeGreaterThanOrEqual(3);
    }
  });
});
