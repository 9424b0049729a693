import { createLiveActivity, createWidget } from 'expo-widgets';

import { figureLayout } from '@/widgets/ios/figureLayout';
import { liveActivityLayout } from '@/widgets/ios/liveActivityLayout';
import { buildTimelines } from '@/widgets/ios/timelines';
import { weekLayout } from '@/widgets/ios/weekLayout';
import { WIDGET_NAMES } from '@/widgets/widgetView';
import { liveActivityView, placeholderView } from '@/widgets/widgetViews';

import type { HomeWidgets } from './homeWidgetsPort';

export const homeWidgets: HomeWidgets = {
  available: true,

  async show(plan, now) {
    const timelines = await buildTimelines(plan, now);
    for (const name of WIDGET_NAMES) {
      const layout = name === 'ReviewWeek' ? weekLayout : figureLayout;
      createWidget(name, layout, placeholderView(plan)).updateTimeline(timelines[name]);
    }
  },

  async showLiveActivity(count, plan) {
    const activities = createLiveActivity('LetterReady', liveActivityLayout);
    const running = activities.getInstances();
    if (count === 0) {
      for (const activity of running) await activity.end('immediate');
      return;
    }
    const view = liveActivityView(count, plan);
    if (running.length === 0) activities.start(view, view.url);
    for (const activity of running) await activity.update(view);
  },
};
