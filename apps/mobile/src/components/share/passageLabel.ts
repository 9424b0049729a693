import type { PassageKind } from '@journal/core';

import type { Words } from '@/i18n/useI18n';

export function passageLabel(kind: PassageKind, { t }: Words): string {
  return t(kind === 'letter' || kind === 'chosenOption' ? `share.${kind}` : `common.fields.${kind}`);
}
