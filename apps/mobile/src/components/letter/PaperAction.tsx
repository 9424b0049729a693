import type { ReactNode } from 'react';

import { Icon, Text, Touchable, type Action, type IconName } from '@/components/ui';
import type { Paper } from '@/theme/skins';

interface PaperActionProps extends Action {
  icon: IconName;
  paper: Paper;
  /** Meant for quick repeated taps. */
  repeats?: boolean;
}

/** A small button in the paper's own ink. */
export default function PaperAction({ icon, label, paper, ...press }: PaperActionProps): ReactNode {
  return (
    <Touchable aria-label={label} {...press} className="min-h-11 max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={16} tint={paper.accent} />
      <Text variant="label" className="shrink font-medium" style={{ color: paper.accent }}>
        {label}
      </Text>
    </Touchable>
  );
}
