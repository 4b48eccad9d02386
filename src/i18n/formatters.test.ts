import { createI18n } from './createI18n';
import { createFormatters, formatTimestamp } from './formatters';

const NOW = new Date(2027, 0, 11, 9, 41).getTime();
const formatters = createFormatters(createI18n('en-GB').t, 'en-GB', () => NOW);

test.each([
  [108_900, '1:48'],
  [5_500_000, '1:31:40'],
  [-1, '0:00'],
])('formats the timestamp %i ms as %s', (timeMs, expected) => {
  expect(formatTimestamp(timeMs)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 11, 0, 0), 'Today'],
  [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 8), 'Friday'],
  [new Date(2027, 0, 4), '4 Jan'],
  [new Date(2026, 11, 1), '1 Dec 2026'],
])('formats the day %s as %s', (date, expected) => {
  expect(formatters.formatDay(date.getTime())).toBe(expected);
});

test.each([
  [885_098, '886\u00a0KB'],
  [999_999, '1\u00a0MB'],
  [999_900_000, '1\u00a0GB'],
  [1_746_560_544, '1.7\u00a0GB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatters.formatBytes(sizeBytes)).toBe(expected);
});

test.each([
  [0.29, '29%'],
  [0.999, '99%'],
])('formats the fraction %f as %s', (fraction, expected) => {
  expect(formatters.formatPercent(fraction)).toBe(expected);
});
