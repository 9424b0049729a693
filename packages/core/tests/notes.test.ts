import {
  BLANK_NOTE,
  checkCanOpen,
  checkCanReview,
  eraseNote,
  formerDecision,
  linkNote,
  notesOf,
  recordNote,
  timelineOf,
} from '../src';
import { buildDecision, contextOn, unwrap } from '../src/testing';

const sealed = buildDecision({ letter: { text: 'Hello' } });
const write = (decision, day, fields, corrects = null) =>
  recordNote(decision, { ...BLANK_NOTE, ...fields }, corrects, contextOn(day, 'basic'));
const noted = unwrap(write(sealed, '2027-01-20', { text: ' Rents are up ', confidence: 2 }));
const [note] = noted.notes;

test('a note is dated, free, and leaves both locks shut', () => {
  expect(note).toMatchObject({ text: 'Rents are up', confidence: 2, writtenOn: '2027-01-20' });
  expect(checkCanOpen(noted.cycles[0], '2027-01-20').code).toBe('not-due');
  expect(checkCanReview(noted.cycles[0], '2027-01-20').code).toBe('not-due');
});

test('a note needs words, holds 10,000 characters, and is unrated unless rated', () => {
  expect(write(sealed, '2027-01-20', { text: ' \u3000', confidence: 3 }).refusal.code).toBe('note-empty');
  expect(write(sealed, '2027-01-20', { text: '字'.repeat(10_001) }).refusal.code).toBe('too-long');
  expect(unwrap(write(sealed, '2027-01-20', { text: '字'.repeat(10_000) })).notes[0].confidence).toBeNull();
});

test('a note is corrected on its own day, and later words become a note of their own', () => {
  const texts = (day) => notesOf(unwrap(write(noted, day, { text: 'Down' }, note))).map(({ text }) => text);
  expect(texts('2027-01-20')).toEqual(['Down']);
  expect(texts('2027-01-21')).toEqual(['Rents are up', 'Down']);
});

test('a note is deleted on any day, and its words go', () => {
  const erased = unwrap(eraseNote(noted, note, contextOn('2028-01-01')));
  expect(notesOf(erased)).toEqual([]);
  expect(JSON.stringify(erased)).not.toContain('Rents');
  expect(eraseNote(erased, note, contextOn('2028-01-01')).refusal.code).toBe('note-gone');
});

test('a change of course links to the new decision, and the cycle and its letter still wait', () => {
  const turned = unwrap(write(sealed, '2027-01-20', { kind: 'changedCourse', text: 'Porto' }));
  const linked = unwrap(linkNote(turned, turned.notes[0].id, 'porto', contextOn('2027-01-25')));
  expect(formerDecision([buildDecision(), linked], 'porto')).toBe(linked);
  expect(linked.cycles).toEqual(sealed.cycles);
  expect(linkNote(noted, note.id, 'porto', contextOn('2027-01-25')).ok).toBe(false);
});

test('the timeline runs from the latest day back to the decision', () => {
  const later = unwrap(write(noted, '2027-03-01', { text: 'Still waiting' }));
  expect(timelineOf(later).map(({ kind, day }) => `${kind} ${day}`)).toEqual([
    'note 2027-03-01',
    'cycle 2027-02-05',
    'note 2027-01-20',
    'letter 2027-01-06',
    'decided 2027-01-06',
  ]);
});
