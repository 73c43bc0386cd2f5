import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';
import relativeTimePlugin from 'dayjs/plugin/relativeTime';
import updateLocalePlugin from 'dayjs/plugin/updateLocale';

import { formatCount } from './format-count';

const JUST_NOW_THRESHOLD_MS = 10_000;

dayjs.extend(durationPlugin);
dayjs.extend(updateLocalePlugin);
// Each threshold has a locale key `l`, its largest value `r` and its unit `d`.
dayjs.extend(relativeTimePlugin, {
  rounding: Math.floor,
  thresholds: [
    { l: 's', r: 59, d: 'second' },
    { l: 'm', r: 119, d: 'second' },
    { l: 'mm', r: 119, d: 'minute' },
    { l: 'hh', d: 'hour' },
  ],
});
dayjs.updateLocale('en', {
  relativeTime: { past: '%s ago', s: '%d sec', m: '1 min', mm: '%d min', hh: '%d hr' },
});

function splitDuration(durationMs: number): { minutes: number; seconds: number } {
  const duration = dayjs.duration(durationMs);
  return { minutes: Math.floor(duration.asMinutes()), seconds: duration.seconds() };
}

/** Returns mm:ss with unbounded minutes, for example "61:05". */
export function formatTimer(durationMs: number): string {
  const { minutes, seconds } = splitDuration(durationMs);
  return [minutes, seconds].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns a duration for screen readers, for example "6 minutes 48 seconds". */
export function formatSpokenDuration(durationMs: number): string {
  const { minutes, seconds } = splitDuration(durationMs);
  const secondsText = formatCount(seconds, 'second');
  return minutes === 0 ? secondsText : `${formatCount(minutes, 'minute')} ${secondsText}`;
}

/** Returns, for example, "45 sec", "42 min" or "2 hr 5 min". */
export function formatApproximateDuration(durationMs: number): string {
  const duration = dayjs.duration(durationMs);
  if (duration.asMinutes() < 1) return `${duration.seconds()} sec`;
  const minutes = Math.round(duration.asMinutes());
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} hr ${minutes % 60} min`;
}

/** Returns, for example, "just now", "35 sec ago" or "2 min ago". */
export function formatAge(ageMs: number): string {
  return ageMs < JUST_NOW_THRESHOLD_MS ? 'just now' : dayjs(0).from(ageMs);
}

/** Returns the time of day in the device's locale, for example "9:17 AM". */
export function formatTimeOfDay(epochMs: number): string {
  return new Date(epochMs).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function formatDay(epochMs: number): string {
  const day = dayjs(epochMs);
  return day.isSame(dayjs(), 'day') ? 'Today' : day.format('ddd, MMM D');
}
