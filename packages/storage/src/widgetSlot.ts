import { LANGUAGES } from '@journal/core';
import type { WidgetPlan } from '@journal/core/widgets';
import * as v from 'valibot';

import { guardOf } from './schemas';
import type { SlotSpec } from './slot';

const tally = v.object({ day: v.string(), reviews: v.number(), letters: v.number() });

/** What the widgets were last given. Android's widgets draw from it without loading the journal. */
export const WIDGET_SLOT: SlotSpec<WidgetPlan | null> = {
  name: 'widgets',
  isValid: guardOf<WidgetPlan | null>(
    v.object({
      agenda: v.object({ tallies: v.array(tally), cutAt: v.nullable(v.string()) }),
      language: v.picklist(LANGUAGES),
      ritualSkin: v.nullable(v.string()),
    }),
  ),
  initial: null,
};
