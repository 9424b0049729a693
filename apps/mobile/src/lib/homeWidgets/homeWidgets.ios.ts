import { createLiveActivity, createWidget } from 'expo-widgets';

import { WIDGET_NAMES } from '@/widgets/widgetView';
import { hintFace, neutralFace } from '@/widgets/widgetViews';
import { figureLayout } from '@/widgets/ios/figureLayout';
import { hintLayout } from '@/widgets/ios/hintLayout';
import { buildTimelines } from '@/widgets/ios/timelines';
import { weekLayout } from '@/widgets/ios/weekLayout';

import type { HomeWidgets } from './homeWidgetsPort';

export const homeWidgets: HomeWidgets = {
  available: true,

  async show(plan, now) {
    const timelines = await buildTimelines(plan, now);
    for (const name of WIDGET_NAMES) {
      const layout = name === 'ReviewWeek' ? weekLayout : figureLayout;
      createWidget(name, layout, neutralFace(plan)).updateTimeline(timelines[name]);
    }
  },

  async hintAtLetters(count, plan) {
    const activities = createLiveActivity('LetterReady', hintLayout);
    const running = activities.getInstances();
    if (count === 0) {
      for (const activity of running) await activity.end('immediate');
      return;
    }
    const face = hintFace(count, plan);
    if (running.length === 0) activities.start(face, face.url);
    for (const activity of running) await activity.update(face);
  },
};
