import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

const MINUTE_MS = 60_000;
const DAYS_PER_WEEK = 7;

/** Formats a position or a length as `1:48` or `1:31:40`. */
export function formatTimestamp(timeMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(timeMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(t: TFunction, locale: string, getNow: () => number) {
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'long' });
  const dayFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const dateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });

  /** `52 min` or `1 h 32 min`; at least one minute. */
  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return hours > 0
      ? t('common.time.hoursAndMinutes', { hours, minutes })
      : t('common.time.minutes', { minutes });
  }

  return {
    formatDuration,
    formatNumber: (value: number) => numberFormat.format(value),
    /** Shows 100% only for a fraction of 1. */
    formatPercent: (fraction: number) => percentFormat.format(fraction < 1 ? Math.min(fraction, 0.99) : 1),
    formatTimeOfDay: (time: number) => timeFormat.format(time),
    formatDate: (time: number) => dateFormat.format(time),
    /** `Today`, `Yesterday`, a weekday within the last week, otherwise the date. */
    formatDay(time: number): string {
      const dayCount = differenceInCalendarDays(getNow(), time);
      if (dayCount === 0) return t('common.time.today');
      if (dayCount === 1) return t('common.time.yesterday');
      if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return weekdayFormat.format(time);
      return (isSameYear(time, getNow()) ? dayFormat : dateFormat).format(time);
    },
    formatTimeLeft(remainingMs: number): string {
      if (remainingMs < MINUTE_MS) return t('common.time.underMinuteLeft');
      return t('common.time.left', { duration: formatDuration(remainingMs) });
    },
    /** Uses decimal units, as both platforms' storage settings do. */
    formatBytes(sizeBytes: number): string {
      const kilobytes = Math.ceil(sizeBytes / 1e3);
      const megabytes = Math.round(sizeBytes / 1e6);
      if (kilobytes < 1000) return t('common.size.kilobytes', { size: numberFormat.format(kilobytes) });
      if (megabytes < 1000) return t('common.size.megabytes', { size: numberFormat.format(megabytes) });
      return t('common.size.gigabytes', { size: numberFormat.format(Math.round(sizeBytes / 1e8) / 10) });
    },
  };
}
