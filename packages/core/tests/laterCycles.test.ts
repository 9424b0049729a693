import {
  addCycle,
  BLANK_DECISION,
  createDecision,
  daysWrittenLate,
  editDecision,
  editedFields,
  groupByStatus,
  listDecisions,
  isDoubtfulDay,
  keptFields,
  recountCycles,
  RELEASE_DAY,
  removeCycle,
} from '../src';
import { buildDecision, contextOn, unwrap } from '../src/testing';

const january = buildDecision({ rationale: 'The light', expectedOutcome: 'A flat', confidence: 5 });
const edit = (decision, day, changes) =>
  unwrap(editDecision(decision, { ...decision, ...changes }, contextOn(day)));

test('"edited since" marks only the fields that now differ', () => {
  const edited = edit(january, '2027-01-07', { title: 'Porto', rationale: 'The rent' });
  expect(editedFields(edited, edited.cycles[0])).toEqual(['rationale']);
  const restored = edit(edited, '2027-01-08', { rationale: 'The light' });
  expect(editedFields(restored, restored.cycles[0])).toEqual([]);
});

describe('a cycle added on a later day', () => {
  const july = unwrap(
    addCycle(january, 90, contextOn('2027-07-01'), { outcome: ' Friends ', confidence: 3 }),
  );

  test('keeps its own prediction, which is no edit and changes nothing else', () => {
    expect(keptFields(july, july.cycles[1])).toMatchObject({ expectedOutcome: 'Friends', confidence: 3 });
    expect(july).toMatchObject({ expectedOutcome: 'A flat', confidence: 5 });
    expect(editedFields(july, july.cycles[1])).toEqual([]);
  });

  test('is unrated unless rated, while one added on the first day shares the expectation', () => {
    const addedOn = (day) => unwrap(addCycle(january, 90, contextOn(day))).cycles[1].expectation;
    expect(addedOn('2027-07-01')).toMatchObject({ outcome: '', confidence: null });
    expect(addedOn('2027-01-06')).toEqual({ outcome: 'A flat', confidence: 5 });
  });

  test("takes an edit's reasoning on its start day, and never its expectation", () => {
    const edited = edit(july, '2027-07-01', { rationale: 'The sea', expectedOutcome: 'A house' });
    expect(edited.cycles.map((cycle) => keptFields(edited, cycle))).toMatchObject([
      { rationale: 'The light', expectedOutcome: 'A flat' },
      { rationale: 'The sea', expectedOutcome: 'Friends' },
    ]);
  });
});

test('a cycle can be removed unless it is the only one, or has a letter or a review', () => {
  const withSecond = (story) => unwrap(addCycle(buildDecision(story), 90, contextOn('2027-03-01')));
  const removeFirst = (decision) => removeCycle(decision, decision.cycles[0].id);
  expect(unwrap(removeFirst(withSecond({}))).cycles).toMatchObject([{ lengthDays: 90 }]);
  expect(removeFirst(january).refusal.code).toBe('only-cycle');
  expect(removeFirst(withSecond({ letter: { text: 'Hi' } })).refusal.code).toBe('cycle-in-use');
  expect(removeFirst(withSecond({ review: {} })).refusal.code).toBe('cycle-in-use');
});

test('a decision that a merge left with no cycle is still listed, and Basic can add one', () => {
  const bare = { ...january, cycles: [] };
  expect(groupByStatus(listDecisions([bare], '2027-01-06')).all).toMatchObject([
    { decision: bare, cycle: undefined },
  ]);
  expect(addCycle(bare, 30, contextOn('2027-01-07', 'basic')).ok).toBe(true);
});

describe('"Decided on"', () => {
  const create = (decidedOn) =>
    createDecision(
      { id: 'd', cycleDays: 30, fields: { ...BLANK_DECISION, title: 'x', decidedOn } },
      0,
      contextOn('2027-01-06'),
    );

  test('3 December, saved on 6 January, is written 34 days later and still due on 5 February', () => {
    const decision = unwrap(create('2026-12-03'));
    expect(daysWrittenLate(decision)).toBe(34);
    expect(decision.cycles[0].dueDate).toBe('2027-02-05');
  });

  test('is optional, and never after today', () => {
    expect(daysWrittenLate(unwrap(create(null)))).toBe(0);
    expect(create('2027-01-07').refusal.code).toBe('decided-ahead');
  });

  test('does not block an edit on a device whose day is earlier', () => {
    expect(edit(unwrap(create('2027-01-06')), '2027-01-05', { title: 'y' }).title).toBe('y');
  });
});

describe('a wrong clock', () => {
  const recount = (decision, day) => unwrap(recountCycles(decision, contextOn(day, 'basic')));

  test('a cycle sealed in 2030 is counted from today, with its letter sealed and whole', () => {
    const ahead = buildDecision({ on: '2030-01-06', cycleDays: 365, letter: { text: 'ZEBRA' } });
    expect(recount(ahead, '2027-01-07')).toMatchObject({
      createdOn: '2027-01-07',
      cycles: [
        {
          startDate: '2027-01-07',
          dueDate: '2028-01-07',
          letter: { state: 'sealed', sealedOn: '2027-01-07', content: { text: 'ZEBRA' } },
        },
      ],
    });
  });

  test('two days ahead is travel, three is a wrong clock, and a reviewed cycle stays', () => {
    const dueAfter = (story) => recount(buildDecision(story), '2027-01-06').cycles[0].dueDate;
    expect(dueAfter({ on: '2027-01-08' })).toBe('2027-02-07');
    expect(dueAfter({ on: '2027-01-09' })).toBe('2027-02-05');
    expect(dueAfter({ on: '2027-01-09', review: {} })).toBe('2027-02-08');
  });

  test('a day before this release is doubted, but not one that another zone explains', () => {
    expect(isDoubtfulDay('2026-01-06', RELEASE_DAY)).toBe(true);
    expect(isDoubtfulDay('2027-01-05', RELEASE_DAY)).toBe(false);
  });
});
