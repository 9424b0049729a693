import { BLANK_REVIEW, LANGUAGES, NO_ENTITLEMENT } from '@journal/core';
import { buildDecision } from '@journal/core/testing';
import { widgetDayOn } from '@journal/core/widgets';
import { recordKey, slotKey } from '@journal/storage';

import { adoptEntitlement } from '@/stores/billing/entitlementStore';
import { changeCycleLength, deleteDecision, saveDecisionEdit } from '@/stores/journal/decisionActions';
import { unsealLetter } from '@/stores/journal/letterActions';
import { saveReview } from '@/stores/journal/reviewActions';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { setCalendarSync, useCalendarSyncStore } from '@/stores/surfaces/calendarSyncStore';
import { WIDGET_NAMES } from '@/widgets/widgetView';
import { widgetViewOf, liveActivityView } from '@/widgets/widgetViews';

import { launch, logDecision, quit, restart, settle } from '../support/app';
import {
  appPresence,
  clock,
  deviceSecrets,
  disk,
  homeScreen,
  phoneCalendar,
  reminders,
} from '../support/fakeServices';

const inFebruary = buildDecision({ cycleDays: 30 });
const inApril = buildDecision({ cycleDays: 90 });
const readyToday = buildDecision({ on: '2026-12-07', letter: { text: 'Hello' } });

const eventDays = () => phoneCalendar.events.map(({ day }) => day).sort();
const shownDays = () => homeScreen.plans.at(-1).agenda.tallies.map(({ day }) => day);
const hinted = () => homeScreen.hints.at(-1)?.count;
const syncState = () => [
  useSettingsStore.getState().settings.calendarSync,
  useCalendarSyncStore.getState().problem,
];

async function after(action) {
  await action;
  await settle();
}
const comeBack = () => after(appPresence.become('active'));

async function launchSyncing(data) {
  await launch(data);
  await after(setCalendarSync(true));
}

async function restartWithout({ id }) {
  await quit();
  disk.values.set(recordKey(id), 'damaged');
  disk.folders.clear();
  await launch();
}

describe('calendar sync', () => {
  it('leaves the calendar alone until it is turned on', async () => {
    phoneCalendar.access = true;
    await launch({ decisions: [inFebruary] });
    expect(phoneCalendar.opened).toBe(0);
  });

  it('follows new, moved, reviewed and deleted cycles, and a change of language', async () => {
    const overdue = buildDecision({ on: '2026-12-01' });
    await launchSyncing({ decisions: [overdue, inApril] });
    const { cycles } = await logDecision();
    await settle();
    expect(eventDays()).toEqual(['2026-12-31', '2027-02-05', '2027-04-06']);

    await changeCycleLength(cycles[0].id, 90);
    await saveReview(overdue.cycles[0].id, { ...BLANK_REVIEW, actualOutcome: 'Fine' });
    await after(deleteDecision(inApril.id));
    expect(phoneCalendar.events).toMatchObject([{ day: '2027-04-06', title: 'Review day' }]);

    await after(updateSettings({ language: 'zh-Hant' }));
    expect(phoneCalendar.events).toMatchObject([{ day: '2027-04-06', title: '回顧日' }]);

    await after(setCalendarSync(false));
    expect(eventDays()).toEqual([]);
  });

  it('makes no duplicate after being cut off, losing its store or moving to another phone', async () => {
    phoneCalendar.writesLeft = 1;
    await launchSyncing({ decisions: [inFebruary, inApril] });
    expect(syncState()).toEqual([true, 'failed']);
    phoneCalendar.writesLeft = Infinity;

    for (const mishap of [() => {}, () => disk.values.delete(slotKey('calendar')), deviceSecrets.clear]) {
      mishap();
      await restart();
      expect(eventDays()).toEqual(['2027-02-05', '2027-04-06']);
      expect(syncState()).toEqual([true, null]);
    }
  });

  describe('in a calendar that two iPhones share', () => {
    async function switchPhone(decisions) {
      await quit();
      disk.values.clear();
      disk.folders.clear();
      deviceSecrets.clear();
      await launchSyncing({ decisions });
    }
    const unmarked = (day) => ({ id: `old-${day}`, day, title: 'Review day' });

    it("leaves another journal's events alone, also on a day that both use", async () => {
      const alsoInFebruary = buildDecision({ cycleDays: 30 });
      await launchSyncing({ decisions: [inFebruary, inApril] });
      const theirs = [...phoneCalendar.events];

      await switchPhone([alsoInFebruary, readyToday]);
      expect(eventDays()).toEqual(['2027-01-06', '2027-02-05', '2027-02-05', '2027-04-06']);
      await after(deleteDecision(alsoInFebruary.id));
      expect(eventDays()).toEqual(['2027-01-06', '2027-02-05', '2027-04-06']);
      await after(setCalendarSync(false));
      expect(phoneCalendar.events).toEqual(theirs);
    });

    it('keeps one event a day for a journal that is on both', async () => {
      await launchSyncing({ decisions: [inFebruary, inApril] });
      const first = [...phoneCalendar.events];
      await switchPhone([inFebruary, inApril]);
      expect(phoneCalendar.events).toEqual(first);
    });

    it('takes over the unmarked events of version 1.0.0 on its own review days, and no others', async () => {
      phoneCalendar.events = [unmarked('2027-02-05'), unmarked('2027-03-01')];
      await launchSyncing({ decisions: [inFebruary] });
      expect(eventDays()).toEqual(['2027-02-05', '2027-03-01']);
      await after(deleteDecision(inFebruary.id));
      expect(phoneCalendar.events).toEqual([unmarked('2027-03-01')]);
    });
  });

  it('finishes clearing up on a later start', async () => {
    await launchSyncing({ decisions: [inFebruary] });
    phoneCalendar.access = false;
    await after(setCalendarSync(false));
    expect(syncState()).toEqual([false, 'not-removed']);

    phoneCalendar.access = true;
    await restart();
    expect(eventDays()).toEqual([]);
  });

  it('stays off and says why when access is refused', async () => {
    phoneCalendar.userAllows = false;
    await launchSyncing({ decisions: [inFebruary] });
    await comeBack();
    expect(syncState()).toEqual([false, 'refused']);
  });

  it('turns off and says why when access is taken away, also after a restart', async () => {
    await launchSyncing({ decisions: [inFebruary] });
    phoneCalendar.access = false;
    await comeBack();
    expect(useCalendarSyncStore.getState().justRevoked).toBe(true);
    await restart();
    expect(useCalendarSyncStore.getState().justRevoked).toBe(false);
    expect(syncState()).toEqual([false, 'revoked']);

    await after(setCalendarSync(true));
    expect(syncState()).toEqual([true, null]);
    expect(eventDays()).toEqual(['2027-02-05']);
  });
});

describe('widgets', () => {
  it('are plain on Basic, with no live activity', async () => {
    await launch({ decisions: [readyToday] });
    expect(homeScreen.plans.at(-1).ritualSkin).toBeNull();
    expect(hinted()).toBe(0);
  });

  it('wear the skin on Pro, and go back to plain when it lapses', async () => {
    await launch({ decisions: [readyToday], pro: true, settings: { skin: 'midnight' } });
    expect([homeScreen.plans.at(-1).ritualSkin, hinted()]).toEqual(['midnight', 1]);
    await after(adoptEntitlement(NO_ENTITLEMENT));
    expect([homeScreen.plans.at(-1).ritualSkin, hinted()]).toEqual([null, 0]);
  });

  it('hint at a letter from its day until it is opened', async () => {
    clock.set('2027-01-05', '23:00', 'UTC');
    await launch({ decisions: [readyToday], pro: true });
    expect(hinted()).toBe(0);
    clock.set('2027-01-06', '07:00', 'UTC');
    await comeBack();
    expect(hinted()).toBe(1);
    await after(unsealLetter(readyToday.cycles[0].id));
    expect(hinted()).toBe(0);
  });

  it('are drawn even where live activities are turned off', async () => {
    homeScreen.activitiesAllowed = false;
    await launch({ decisions: [readyToday], pro: true });
    expect(shownDays()).toEqual(['2027-01-06']);
  });

  it('are given new times after travel', async () => {
    await launch({ decisions: [inFebruary] });
    await comeBack();
    expect(homeScreen.plans).toHaveLength(1);
    clock.set('2027-01-06', '13:00', 'Europe/Berlin');
    await comeBack();
    expect(homeScreen.plans).toHaveLength(2);
  });
});

describe('every surface', () => {
  it('does nothing for an edit that changes no date', async () => {
    await launchSyncing({ decisions: [inFebruary], pro: true });
    const calls = () => [homeScreen.plans.length, homeScreen.hints.length, phoneCalendar.opened];
    const before = calls();
    expect((await saveDecisionEdit(inFebruary.id, { ...inFebruary, title: 'Stay put' })).ok).toBe(true);
    await settle();
    expect(calls()).toEqual(before);
  });

  it('only adds while part of the journal cannot be read', async () => {
    await launchSyncing({ decisions: [readyToday], pro: true });
    await restartWithout(readyToday);
    await after(logDecision());
    expect(eventDays()).toEqual(['2027-01-06', '2027-02-05']);
    expect(shownDays()).toEqual(['2027-01-06', '2027-02-05']);
    expect(hinted()).toBe(1);
  });

  it.each(LANGUAGES)('is told no title and no letter, in %s', async (language) => {
    const words = { title: 'ZEBRA', context: 'ZEBRA', rationale: 'ZEBRA', expectedOutcome: 'ZEBRA' };
    const decisions = [{ on: '2026-12-01', opened: true }, { on: '2026-12-07' }, { cycleDays: 3 }].map(
      (story) => buildDecision({ ...words, ...story, importance: 'high', letter: { text: 'ZEBRA' } }),
    );
    await launchSyncing({ decisions, pro: true, settings: { language } });

    const plan = homeScreen.plans.at(-1);
    const told = {
      widgets: WIDGET_NAMES.map((name) => widgetViewOf(name, widgetDayOn(plan.agenda, '2027-01-06'), plan)),
      plans: homeScreen.plans,
      stored: disk.values.get(slotKey('widgets')),
      liveActivity: homeScreen.hints.map((hint) => [hint, liveActivityView(hint.count, hint.plan)]),
      notifications: [...reminders.pending.values()],
      events: phoneCalendar.events,
    };
    for (const said of Object.values(told)) expect(said.length).toBeGreaterThan(0);
    expect(JSON.stringify(told)).not.toMatch(/zebra/i);
  });
});
