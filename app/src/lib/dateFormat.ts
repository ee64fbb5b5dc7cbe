import {
  DAY_MS,
  getSeoulDayStartMs,
  MINUTE_MS,
  SECOND_MS,
  toSeoulCalendarDate,
  type Language,
} from '@dangol/domain';

// Hermes' Intl output differs between iOS and Android, so the patterns are defined here.
interface DatePatterns {
  time: (hour: number, minute: string, isAfternoon: boolean) => string;
  date: (monthIndex: number, day: number) => string;
  fullDate: (year: number, monthIndex: number, day: number) => string;
  hours: (hourCount: number) => string;
  minutes: (minuteCount: number) => string;
  days: (dayCount: number) => string;
  relativeDays: Partial<Record<number, string>>;
}

const ENGLISH_MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const DATE_PATTERNS: Record<Language, DatePatterns> = {
  en: {
    time: (hour, minute, isAfternoon) => `${hour}:${minute} ${isAfternoon ? 'PM' : 'AM'}`,
    date: (monthIndex, day) => `${day} ${ENGLISH_MONTHS[monthIndex]}`,
    fullDate: (year, monthIndex, day) => `${day} ${ENGLISH_MONTHS[monthIndex]} ${year}`,
    hours: (hourCount) => `${hourCount} h`,
    minutes: (minuteCount) => `${minuteCount} min`,
    days: (dayCount) => `${dayCount} days`,
    relativeDays: { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' },
  },
  ko: {
    time: (hour, minute, isAfternoon) => `${isAfternoon ? '오후' : '오전'} ${hour}:${minute}`,
    date: (monthIndex, day) => `${monthIndex + 1}월 ${day}일`,
    fullDate: (year, monthIndex, day) => `${year}년 ${monthIndex + 1}월 ${day}일`,
    hours: (hourCount) => `${hourCount}시간`,
    minutes: (minuteCount) => `${minuteCount}분`,
    days: (dayCount) => `${dayCount}일`,
    relativeDays: { [-1]: '어제', 0: '오늘', 1: '내일' },
  },
};

function getDayOffset(timestampMs: number, nowMs: number): number {
  return (getSeoulDayStartMs(timestampMs) - getSeoulDayStartMs(nowMs)) / DAY_MS;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "42:18", or "1:02:05" from one hour. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export interface DateFormat {
  /** "9:31 PM" */
  formatTime: (timestampMs: number) => string;
  /** "10 Jan" */
  formatDate: (timestampMs: number) => string;
  /** "10 Jan 2027" */
  formatFullDate: (timestampMs: number) => string;
  /** "Today 8:00 PM", "Tomorrow 8:00 PM" or "14 Jan 8:00 PM" */
  formatDateTime: (timestampMs: number, nowMs?: number) => string;
  /** "9:31 PM" today, otherwise as `formatDateTime` */
  formatRecentTime: (timestampMs: number, nowMs?: number) => string;
  /** "25 min", "1 h 52 min" or "3 days" */
  formatDuration: (durationMs: number) => string;
}

export function createDateFormat(language: Language): DateFormat {
  const patterns = DATE_PATTERNS[language];

  function formatTime(timestampMs: number): string {
    const date = toSeoulCalendarDate(timestampMs);
    const hour = date.getUTCHours();
    return patterns.time(hour % 12 || 12, padTwoDigits(date.getUTCMinutes()), hour >= 12);
  }

  function formatDate(timestampMs: number): string {
    const date = toSeoulCalendarDate(timestampMs);
    return patterns.date(date.getUTCMonth(), date.getUTCDate());
  }

  function formatFullDate(timestampMs: number): string {
    const date = toSeoulCalendarDate(timestampMs);
    return patterns.fullDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
  }

  function formatDateTime(timestampMs: number, nowMs: number = Date.now()): string {
    const isSameYear =
      toSeoulCalendarDate(timestampMs).getUTCFullYear() === toSeoulCalendarDate(nowMs).getUTCFullYear();
    const dateText = isSameYear ? formatDate(timestampMs) : formatFullDate(timestampMs);
    return `${patterns.relativeDays[getDayOffset(timestampMs, nowMs)] ?? dateText} ${formatTime(timestampMs)}`;
  }

  function formatRecentTime(timestampMs: number, nowMs: number = Date.now()): string {
    return getDayOffset(timestampMs, nowMs) === 0
      ? formatTime(timestampMs)
      : formatDateTime(timestampMs, nowMs);
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours >= 48) return patterns.days(Math.floor(hours / 24));
    if (hours === 0) return patterns.minutes(minutes);
    return minutes === 0 ? patterns.hours(hours) : `${patterns.hours(hours)} ${patterns.minutes(minutes)}`;
  }

  return { formatTime, formatDate, formatFullDate, formatDateTime, formatRecentTime, formatDuration };
}
