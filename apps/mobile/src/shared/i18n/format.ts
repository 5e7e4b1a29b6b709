import { commonText } from './common-text';

type DateInput = string | number | Date;

const BYTES_PER_KILOBYTE = 1024;

// An undefined locale selects the device's locale.
function formatInstant(instant: DateInput, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(undefined, options).format(new Date(instant));
}

export function formatDate(instant: DateInput): string {
  return formatInstant(instant, { day: 'numeric', month: 'long', year: 'numeric' });
}

/** Uses no-break spaces, so that a line never ends between the day and the month. */
export function formatDayMonth(instant: DateInput): string {
  return formatInstant(instant, { day: 'numeric', month: 'long' }).replaceAll(' ', '\u00A0');
}

export function formatTime(instant: DateInput): string {
  return formatInstant(instant, { hour: 'numeric', minute: '2-digit' });
}

export function formatDateTime(instant: DateInput): string {
  return formatInstant(instant, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return new Intl.NumberFormat(undefined, { maximumFractionDigits }).format(value);
}

/** `amount` is in major units of `currency`, an ISO 4217 code. */
export function formatPrice(amount: number, currency: string): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(amount);
}

/** Returns a rounded length: `45 sec`, `4 min` or `2 h 5 min`. */
export function formatDuration(durationSec: number): string {
  const roundedSec = Math.round(durationSec);
  if (roundedSec < 60) return commonText('duration.seconds', { count: roundedSec });

  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return commonText('duration.minutes', { count: minutes });
  if (minutes === 0) return commonText('duration.hours', { count: hours });
  return commonText('duration.hoursAndMinutes', { hours, minutes });
}

/** Returns a clock position: `1:12` or `1:02:05`. */
export function formatTimer(elapsedSec: number): string {
  const totalSec = Math.max(0, Math.floor(elapsedSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(totalSec % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = sizeBytes / BYTES_PER_KILOBYTE;
  const megabytes = kilobytes / BYTES_PER_KILOBYTE;
  const gigabytes = megabytes / BYTES_PER_KILOBYTE;
  if (gigabytes >= 1) return commonText('fileSize.gigabytes', { size: formatNumber(gigabytes, 1) });
  if (megabytes >= 1) return commonText('fileSize.megabytes', { size: formatNumber(megabytes, 1) });
  return commonText('fileSize.kilobytes', { size: formatNumber(Math.ceil(kilobytes)) });
}
