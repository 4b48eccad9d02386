import { colorsByScheme, tones } from './tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...['text', 'secondaryText', 'accent', 'danger', 'warning'].flatMap((foreground) =>
    ['background', 'readingBackground', 'surface'].map((background) => ({ foreground, background })),
  ),
  ...['fill', 'highlight', 'accentSoft', 'dangerSoft', 'warningSoft', 'infoSoft'].map((background) => ({
    foreground: 'text',
    background,
  })),
  ...Object.values(tones),
  { foreground: 'secondaryText', background: 'accentSoft' },
  { foreground: 'accent', background: 'fill' },
  { foreground: 'onDanger', background: 'danger' },
];

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  const colors = colorsByScheme[scheme];

  test.each(textPairs)(
    '$foreground on $background has a contrast of at least 4.5',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
