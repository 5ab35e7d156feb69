import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '.';

/** A `Date`, an ISO 8601 string or epoch milliseconds. Dates are shown in the phone's time zone. */
type DateValue = Date | string | number;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** "1,204" */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return value.toLocaleString(i18n.language, { maximumFractionDigits });
}

/** "20.8", or from 100 km "318", for a number whose unit is shown separately. */
export function formatKilometers(distanceM: number): string {
  const kilometers = distanceM / 1000;
  return formatNumber(kilometers, kilometers < 100 ? 1 : 0);
}

/** "20.8 km" */
export function formatDistance(distanceM: number): string {
  return i18n.t('common.format.distance', { kilometers: formatKilometers(distanceM) });
}

/** "5 May" */
export function formatDayAndMonth(date: DateValue): string {
  return format(date, 'd MMM');
}

/** "28 Apr – 4 May" */
export function formatWeekDates(weekKey: string): string {
  const monday = parseISO(weekKey);
  return i18n.t('common.format.dateRange', {
    start: formatDayAndMonth(monday),
    end: formatDayAndMonth(endOfISOWeek(monday)),
  });
}

/** "5 May", or in another year "5 May 2024". */
export function formatDate(date: DateValue, now: DateValue): string {
  return isSameYear(date, now) ? formatDayAndMonth(date) : format(date, 'd MMM yyyy');
}

/** "Today 07:12", "Yesterday 07:12", within a week "Thu 18:05", otherwise "5 May, 18:05". */
export function formatDateTime(date: DateValue, now: DateValue): string {
  const time = format(date, 'HH:mm');
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return i18n.t('common.format.today', { time });
  if (dayCount === 1) return i18n.t('common.format.yesterday', { time });
  if (dayCount > 1 && dayCount < 7) return `${format(date, 'EEE')} ${time}`;
  return `${formatDate(date, now)}, ${time}`;
}

function splitMinutes(totalMinutes: number) {
  return {
    days: Math.floor(totalMinutes / MINUTES_PER_DAY),
    hours: Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
}

/** "just now", "4 min ago", "2 hours ago", "3 days ago" */
export function formatTimeAgo(date: DateValue, now: DateValue): string {
  const { days, hours, minutes } = splitMinutes(Math.max(0, differenceInMinutes(now, date)));
  if (days > 0) return i18n.t('common.format.daysAgo', { count: days });
  if (hours > 0) return i18n.t('common.format.hoursAgo', { count: hours });
  if (minutes > 0) return i18n.t('common.format.minutesAgo', { count: minutes });
  return i18n.t('common.format.justNow');
}

/** The time from `now` to `deadline`: "2d 4h", "4h 12m", and never less than "1m". */
export function formatCountdown(deadline: DateValue, now: DateValue): string {
  const duration = splitMinutes(Math.max(1, differenceInMinutes(deadline, now)));
  if (duration.days > 0) return i18n.t('common.format.daysAndHours', duration);
  if (duration.hours > 0) return i18n.t('common.format.hoursAndMinutes', duration);
  return i18n.t('common.format.minutes', duration);
}
