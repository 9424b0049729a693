import { countCharacters, firstCharacters, hasChinese } from '@journal/core';
import { useState } from 'react';

import { useI18n } from '@/i18n/useI18n';

interface Fold {
  /** For `numberOfLines`. */
  lines?: number;
  /** For the button that folds and unfolds. A short text has none. */
  toggle?: { label: string; 'aria-expanded': boolean; onPress: () => void };
}

const FOLDED_LINES = 3;
/** In Latin letters, on a phone. */
const LINE_WIDTH = 42;
/** Folding hides at least this many lines, or it would save less room than its button takes. */
const FEWEST_HIDDEN = 2;

function isLong(text: string): boolean {
  const most = FOLDED_LINES + FEWEST_HIDDEN;
  const lines = firstCharacters(text, (most + 1) * LINE_WIDTH).split('\n');
  const height = (line: string): number =>
    Math.ceil((countCharacters(line) * (hasChinese(line) ? 2 : 1)) / LINE_WIDTH) || 1;
  return lines.reduce((sum, line) => sum + height(line), 0) > most;
}

export function useFold(text: string): Fold {
  const { t } = useI18n();
  const [open, setOpen] = useState(false);
  if (!isLong(text)) return {};
  return {
    lines: open ? undefined : FOLDED_LINES,
    toggle: {
      label: t(open ? 'decision.detail.less' : 'decision.detail.more'),
      'aria-expanded': open,
      onPress: () => setOpen(!open),
    },
  };
}
