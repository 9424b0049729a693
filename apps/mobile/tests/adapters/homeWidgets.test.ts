import { addDays, momentIn } from '@journal/core';
import { buildWidgetAgenda } from '@journal/core/widgets';
import { slotRow } from '@journal/storage/testing';
import { AppRegistry, Platform } from 'react-native';

import { homeWidgets } from '@/lib/homeWidgets/homeWidgets';
import { SKINS } from '@/theme/skins';
import tokens from '@/theme/tokens.json';
import { WIDGET_NAMES } from '@/widgets/widgetView';

import { device } from '../support/jestDevice';
import { DRAWABLE_VIEWS, loadWidgetRuntime } from '../support/widgetRuntime';

jest.mock('react-native-android-widget', () => require('../../node_modules/react-native-android-widget/src'));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: require('../support/jestDevice').device.zone }],
  getLocales: () => [{ languageTag: 'zh-TW' }],
}));

const TODAY = '2027-03-10';
const NOW = momentIn('America/New_York', Date.parse('2027-03-10T17:00:00Z'));
const items = [
  { dueDate: addDays(TODAY, 2), letter: 'none' },
  { dueDate: addDays(TODAY, 5), letter: 'sealed' },
];
const planOf = (changes) => ({
  agenda: buildWidgetAgenda(items, TODAY),
  language: 'en',
  ritualSkin: null,
  ...changes,
});

const nodesOf = (node) =>
  node ? [node, ...[node.children ?? node.props.children ?? []].flat().flatMap(nodesOf)] : [];
const textOf = (tree) =>
  nodesOf(tree)
    .flatMap(({ props }) => props.text ?? [])
    .join(' | ');

function onIos() {
  const IOS_17 = { colorScheme: 'light', widgetRenderingMode: 'fullColor', widgetContentMargins: {} };
  let render;
  beforeAll(() => void (render = loadWidgetRuntime()));

  function draw(name, index, environment = IOS_17) {
    const { layout, entries } = device.widgets.get(name);
    return render(layout, entries.at(index).props, environment);
  }

  it('gives each local midnight an entry, across a change of clocks, and ends on a neutral one', async () => {
    await homeWidgets.show(planOf(), NOW);
    for (const name of WIDGET_NAMES) {
      const { entries, initialProps } = device.widgets.get(name);
      const moments = entries.map(({ timestamp }) => momentIn(NOW.zone, timestamp));
      expect(moments).toMatchObject(
        entries.map((_, ahead) => ({ day: addDays(TODAY, ahead), time: '00:00' })),
      );
      expect(entries.length).toBeGreaterThan(91);
      expect(textOf(draw(name, -1))).toBe('Decision Journal | Tap to update');
      expect(JSON.stringify([entries, initialProps], (_, value) => value ?? null)).not.toContain('null');
    }
  });

  it('counts down by itself, and puts a ready letter first', async () => {
    await homeWidgets.show(planOf(), NOW);
    expect([0, 1, 2, 5].map((ahead) => textOf(draw('ReviewCountdown', ahead)))).toEqual([
      'Next review | 2 | days left',
      'Next review | 1 | day left',
      'Time to look back | 1 | review',
      'Ready to open | 1 | letter',
    ]);
    expect(textOf(draw('NextReviewDay', 3))).toBe('Next review day | 15 Mar | 2 days left');
    expect(textOf(draw('NextReviewDay', 6))).toBe('Next review day | 2 reviews are waiting');
    expect(textOf(draw('ReviewWeek', 0))).toMatch(/^Next 7 days \| 2 reviews \| Wed \| 10 .* Tue \| 16$/);
  });

  it.each([
    [null, 'light', tokens.light.card],
    [null, 'dark', tokens.dark.card],
    [SKINS[1].id, 'light', SKINS[1].stage.light.ground],
    [SKINS[1].id, 'dark', SKINS[1].stage.dark.ground],
  ])('draws skin %s in %s with views that the extension has', async (ritualSkin, colorScheme, ground) => {
    await homeWidgets.show(planOf({ ritualSkin, language: 'zh-Hans' }), NOW);
    for (const name of WIDGET_NAMES) {
      for (const tree of [draw(name, 5, { ...IOS_17, colorScheme }), draw(name, -1, { colorScheme })]) {
        expect(DRAWABLE_VIEWS).toEqual(expect.arrayContaining(nodesOf(tree).map(({ type }) => type)));
        expect(JSON.stringify(tree.props.modifiers)).toContain(ground);
        expect(tree.props.modifiers.at(-1).url).toMatch(/^decisionjournal:/);
        expect(textOf(tree)).not.toMatch(/[a-z]/i);
      }
    }
  });

  it('keeps one live activity while letters are ready, and ends it after', async () => {
    const plan = planOf({ ritualSkin: 'classic' });
    await homeWidgets.showLiveActivity(1, plan);
    await homeWidgets.showLiveActivity(2, plan);
    expect(device.liveActivities.size).toBe(1);

    const [{ layout, props }] = device.liveActivities;
    const sections = render(layout, JSON.parse(props), { colorScheme: 'dark' });
    expect(textOf(sections.banner)).toBe('2 letters from your past self | Ready to open');
    expect(textOf(sections.compactTrailing)).toBe('2');

    await homeWidgets.showLiveActivity(0, plan);
    expect(device.liveActivities.size).toBe(0);
  });
}

function onAndroid() {
  let runTask;
  beforeAll(() => {
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_, provide) => (runTask = provide()));
    require('@/lib/homeWidgets/registerTask');
  });

  async function drawnBySystem(widgetName) {
    await runTask({ widgetName, widgetId: 1, widgetAction: 'WIDGET_UPDATE' });
    return textOf(device.widgets.get(widgetName).light);
  }

  it.each([
    [null, [tokens.light.card, tokens.dark.card]],
    [SKINS[1].id, [SKINS[1].stage.light.ground, SKINS[1].stage.dark.ground]],
  ])('draws skin %s in light and dark, leading into the app', async (ritualSkin, grounds) => {
    await homeWidgets.show(planOf({ ritualSkin }), NOW);
    const drawn = WIDGET_NAMES.map((name) => device.widgets.get(name));
    expect(drawn.map(({ light }) => light.props.accessibilityLabel)).toEqual([
      'Next review, 2, days left',
      'Next review day, 12 Mar, 2 days left',
      'Next 7 days, 2 reviews, 12 Mar, 15 Mar',
    ]);
    expect(textOf(drawn[2].dark)).toMatch(/Wed \| 10 .* Tue \| 16$/);
    for (const { light, dark } of drawn) {
      expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(grounds);
      expect(light.props.clickActionData.uri).toMatch(/^decisionjournal:/);
    }
  });

  it("counts the days when it draws, in the system's zone and the app's language", async () => {
    device.storage.set(...slotRow('widgets', planOf({ language: 'zh-Hans' })));
    const time = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-14T20:00:00Z'));
    expect(await drawnBySystem('NextReviewDay')).toBe('下一个复盘日 | 3月15日 | 还有 1 天');
    device.zone = 'Asia/Shanghai';
    expect(await drawnBySystem('ReviewCountdown')).toBe('可以开启 | 1 | 封信');
    time.mockRestore();
  });

  it("asks for a tap, in the system's language, before the app has ever run", async () => {
    expect(await drawnBySystem('ReviewWeek')).toBe('決策日記 | 點一下即可更新');
  });
}

describe(`widgets on ${Platform.OS}`, Platform.OS === 'ios' ? onIos : onAndroid);
