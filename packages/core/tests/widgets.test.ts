import * as fc from 'fast-check';

import { addDays, calendarChanges, reviewDaysOf } from '../src';
import {
  buildWidgetAgenda,
  countdownOf,
  widgetDayOn,
  keepingEarlier,
  MOST_WIDGET_TALLIES,
} from '../src/widgets';

const TODAY = '2027-01-06';
const due = (ahead, letter = 'none') => ({ dueDate: addDays(TODAY, ahead), letter });
const agendaOf = (...items) => buildWidgetAgenda(items, TODAY);
const countdownOn = (day, ...items) => countdownOf(widgetDayOn(agendaOf(...items), day));

describe('the countdown', () => {
  it('counts the days to the next review, and says whether a letter waits there', () => {
    expect(countdownOn(TODAY, due(30), due(90, 'sealed'))).toEqual({ kind: 'days-to-review', count: 30 });
    expect(countdownOn('2027-02-04', due(30, 'sealed'))).toEqual({ kind: 'days-to-letter', count: 1 });
    expect(countdownOn(TODAY)).toEqual({ kind: 'nothing' });
  });

  it('puts letters that are ready before other due reviews, and those before any days left', () => {
    const items = [due(-40), due(0), due(1, 'sealed'), due(30)];
    expect(countdownOn(TODAY, ...items)).toEqual({ kind: 'reviews-due', count: 2 });
    expect(countdownOn('2027-01-07', ...items)).toEqual({ kind: 'letters-ready', count: 1 });
    expect(countdownOn('2027-01-20', ...items)).toEqual({ kind: 'letters-ready', count: 1 });
  });

  it('does not offer a letter that has been opened', () => {
    expect(countdownOn(TODAY, due(0, 'opened'))).toEqual({ kind: 'reviews-due', count: 1 });
  });
});

describe('a widget day', () => {
  it('covers today and six more days, and finds the next review day past overdue ones', () => {
    const widgetDay = widgetDayOn(agendaOf(due(-3), due(2), due(2, 'sealed'), due(6), due(7)), TODAY);
    expect(widgetDay.week.map(({ reviews }) => reviews)).toEqual([0, 0, 2, 0, 0, 0, 1]);
    expect(widgetDay.reviewsThisWeek).toBe(3);
    expect(widgetDay.next).toEqual({ day: '2027-01-08', reviews: 2, letters: 1, daysLeft: 2 });
  });

  it('agrees with the whole agenda on any later day, and after a flight west', async () => {
    const item = fc.tuple(fc.integer({ min: -60, max: 120 }), fc.constantFrom('none', 'sealed', 'opened'));
    await fc.assert(
      fc.property(fc.array(item), fc.integer({ min: -2, max: 130 }), (pairs, ahead) => {
        const items = pairs.sort((a, b) => a[0] - b[0]).map((pair) => due(...pair));
        const day = addDays(TODAY, ahead);
        const widgetDay = widgetDayOn(agendaOf(...items), day);
        const dueByThen = items.filter(({ dueDate }) => dueDate <= day);
        expect(widgetDay.reviewsDue).toBe(dueByThen.length);
        expect(widgetDay.lettersReady).toBe(dueByThen.filter(({ letter }) => letter === 'sealed').length);
        expect(widgetDay.next?.day).toBe(items.find(({ dueDate }) => dueDate >= day)?.dueDate);
      }),
    );
  });

  it('stays small for a large journal, and says nothing about the days left out', () => {
    const agenda = agendaOf(...Array.from({ length: 4000 }, (_, index) => due(index - 2000)));
    expect(agenda.tallies).toHaveLength(MOST_WIDGET_TALLIES);
    expect(widgetDayOn(agenda, TODAY).reviewsDue).toBe(2001);
    expect(widgetDayOn(agenda, addDays(agenda.cutAt, -7)).reviewsThisWeek).toBe(7);
    expect(widgetDayOn(agenda, addDays(agenda.cutAt, -6))).toBeNull();
  });

  it('keeps what a partly loaded journal lacks, without counting anything twice', () => {
    const earlier = buildWidgetAgenda([due(-10), due(5, 'sealed')], addDays(TODAY, -20));
    const kept = keepingEarlier(agendaOf(due(-10), due(6)), earlier, TODAY);
    expect(kept).toEqual(agendaOf(due(-10), due(5, 'sealed'), due(6)));
  });
});

describe("the system calendar's changes", () => {
  const title = 'Review day';
  const days = ['2027-02-05', '2027-04-06'];
  const events = [
    { id: 'kept', day: '2027-02-05', title },
    { id: 'twin', day: '2027-02-05', title },
    { id: 'gone', day: '2027-03-01', title },
  ];

  it('wants one event a day, and none too far off to be found again', () => {
    expect(reviewDaysOf([due(-4000), due(30), due(30), due(3650)], TODAY)).toEqual([
      '2027-02-05',
      '2037-01-03',
    ]);
  });

  it('adds what is missing, and removes twins and days that are gone', () => {
    expect(calendarChanges(days, events, { title, onlyAdd: false })).toEqual({
      add: ['2027-04-06'],
      removeIds: ['twin', 'gone'],
    });
  });

  it('replaces events in another language, unless it may only add', () => {
    expect(calendarChanges(days, events, { title: '复盘日', onlyAdd: false }).add).toEqual(days);
    expect(calendarChanges(days, events, { title: '复盘日', onlyAdd: true })).toEqual({
      add: ['2027-04-06'],
      removeIds: [],
    });
  });
});
