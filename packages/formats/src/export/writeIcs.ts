import { addDays, type Cycle, type Instant } from '@journal/core';

/** Lines may hold 75 bytes. Pieces are cut so that they fit even where every character takes four. */
const LINE_PIECES = /[ -~]{1,74}(?![^ -~])|.{1,18}/gu;

const compact = (dayOrInstant: string): string => dayOrInstant.replace(/[-:]|\.\d+/g, '');
const escapeValue = (text: string): string => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
const fold = (line: string): string =>
  line.length <= 18 ? line : (line.match(LINE_PIECES) ?? []).join('\r\n ');

/** Takes cycles, not decisions, so that no title can reach a calendar. */
export function writeIcs(cycles: readonly Cycle[], summary: string, now: Instant): string {
  const events = cycles.flatMap(({ id, dueDate, revision }) => [
    'BEGIN:VEVENT',
    `UID:${escapeValue(id)}@decision-journal`,
    `DTSTAMP:${compact(now)}`,
    // A calendar moves an event that it already has only for a higher number.
    `SEQUENCE:${Object.values(revision).reduce((sum, edits) => sum + edits, 0)}`,
    `DTSTART;VALUE=DATE:${compact(dueDate)}`,
    `DTEND;VALUE=DATE:${compact(addDays(dueDate, 1))}`,
    `SUMMARY:${escapeValue(summary)}`,
    'TRANSP:TRANSPARENT',
    'END:VEVENT',
  ]);
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Decision Journal//EN',
    ...events,
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${fold(line)}\r\n`).join('');
}
