import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

export const MISSING_VALUE = '–';

const numberFormats = new Map<number, Intl.NumberFormat>();

/** Uses the locale's separators and a true minus sign. A missing value is a dash. */
export function formatNumber(value: number | null | undefined, decimalCount = 0): string {
  if (value === null || value === undefined) return MISSING_VALUE;
  let numberFormat = numberFormats.get(decimalCount);
  if (numberFormat === undefined) {
    numberFormat = new Intl.NumberFormat(undefined, {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    numberFormats.set(decimalCount, numberFormat);
  }
  const digits = numberFormat.format(Math.abs(value));
  return Number(value.toFixed(decimalCount)) < 0 ? `−${digits}` : digits;
}

/** Uses one decimal, or none from 1,000, so that a field value needs at most four digits. */
export function formatCompactNumber(value: number | null | undefined): string {
  return formatNumber(value, Math.abs(value ?? 0) < 999.95 ? 1 : 0);
}

/** Joins the number and the unit with a no-break space. */
export function formatMicrotesla(valueUt: number | null | undefined, decimalCount = 1): string {
  return `${formatNumber(valueUt, decimalCount)}\u00A0µT`;
}

/** Returns "1 row" or "2,100 rows". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)}\u00A0${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns "0:42" or "2:04:10", with `decimalCount` decimals of a second. */
export function formatDuration(durationMs: number, decimalCount = 0): string {
  // A difference of wall clock times is negative if the clock was set back.
  const totalSeconds = Number((Math.max(0, durationMs) / 1000).toFixed(decimalCount));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  const secondsText = (seconds < 10 ? '0' : '') + formatNumber(seconds, decimalCount);
  if (hours === 0) return `${minutes}:${secondsText}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${secondsText}`;
}

/** Returns a time within a recording: "8.7 s" in its first minute, then "1:08.7". */
export function formatOffset(offsetMs: number, decimalCount: number): string {
  if (offsetMs >= 60_000) return formatDuration(offsetMs, decimalCount);
  return `${formatNumber(offsetMs / 1000, decimalCount)}\u00A0s`;
}

/** Returns "Today 14:32", "8 Jan 21:05" or "8 Jan 2026". */
export function formatStartTime(isoTimestamp: string, nowMs: number): string {
  const date = new Date(isoTimestamp);
  if (isSameDay(date, nowMs)) return format(date, "'Today' HH:mm");
  return format(date, isSameYear(date, nowMs) ? 'd MMM HH:mm' : 'd MMM yyyy');
}
