import type { BuiltInTemplateId, Template } from '@journal/core';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

interface Look {
  icon: IconName;
  tone: Tone;
}

const LOOKS: Record<BuiltInTemplateId, Look> = {
  job: { icon: 'briefcase-outline', tone: 'info' },
  move: { icon: 'home-outline', tone: 'action' },
  purchase: { icon: 'bag-handle-outline', tone: 'notice' },
  relationship: { icon: 'heart-outline', tone: 'accent' },
  health: { icon: 'fitness-outline', tone: 'action' },
  startup: { icon: 'rocket-outline', tone: 'info' },
  investment: { icon: 'trending-up-outline', tone: 'action' },
  product: { icon: 'compass-outline', tone: 'notice' },
};

export function templateLook(template?: Template): Look {
  return template?.builtIn
    ? LOOKS[template.id as BuiltInTemplateId]
    : { icon: 'document-text-outline', tone: 'neutral' };
}
