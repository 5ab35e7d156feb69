import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

export function shiftWeekKey(weekKey: string, weekCount: number): string {
  return format(addWeeks(parseISO(weekKey), weekCount), "RRRR-'W'II");
}

export function isWeekKey(text: string): boolean {
  return isValid(parseISO(text)) && shiftWeekKey(text, 0) === text;
}

export function parseWeekKey(weekKey: string): { week: number; year: number; monday: Date } {
  const monday = parseISO(weekKey);
  return { week: getISOWeek(monday), year: getISOWeekYear(monday), monday };
}
