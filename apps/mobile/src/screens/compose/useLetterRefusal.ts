import { PLANS } from '@journal/core';

import { useI18n } from '@/i18n/useI18n';
import type { PhotoRefusal } from '@/stores/drafts/photoImportStore';

/** Words for why something cannot go into a letter. A limit that is Basic's says so. */
export function useLetterRefusal(): (refusal: PhotoRefusal) => string {
  const { t, refusal } = useI18n();
  return ({ code, ...details }) => {
    if (code === 'not-a-photo') return t('compose.photos.notAPhoto');
    if (code === 'import-interrupted') return t('compose.photos.interrupted');
    const onBasic = code === 'too-many-photos' && details.limit === PLANS.basic.letterPhotos;
    return onBasic ? t('compose.photos.basicLimit', { limit: details.limit }) : refusal({ code, ...details });
  };
}
