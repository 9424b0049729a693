import { createLiveActivity, createWidget } from 'expo-widgets';

import { figureLayout } from '@/widgets/ios/figureLayout';
import { hintLayout } from '@/widgets/ios/hintLayout';
import { buildTimelines } from '@/widgets/ios/timelines';
import { weekLayout } from '@/widgets/ios/weekLayout';
import { WIDGET_NAMES } from '@/widgets/widgetView';
import { hintView, neutralView } from '@/widgets/widgetViews';

import type { HomeWidgets } from './homeWidgetsPort';

export const homeWidgets: HomeWidgets = {
  available: true,

  async show(plan, now) {
    const timelines = await buildTimelines(plan, now);
    for (const name of WIDGET_NAMES) {
      const layout = name === 'ReviewWeek' ? weekLayout : figureLayout;
      createWidget(name, layout, neutralView(plan)).updateTimeline(timelines[name]);
    }
  },

  async hintAtLetters(count, plan) {
    const activities = createLiveActivity('LetterReady', hintLayout);
    const running = activities.getInstances();
    if (count === 0) {
      for (const activity of running) await activity.end('immediate');
      return;
    }
    const view = hintView(count, plan);
    if (running.length === 0) activities.start(view, view.url);
    for (const activity of running) await activity.update(view);
  },
};
