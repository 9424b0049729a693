import { sortBy } from 'es-toolkit/array/sortBy';
import { Children, useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import Button from './Button';
import { NoticeRankContext, NoticeSlotContext } from './noticeTurn';

/** Of the banners that its children draw, shows the first and folds the rest. List the most important first. */
export default function NoticeStack({ children }: PropsWithChildren): ReactNode {
  const { t } = useI18n();
  const [banners, setBanners] = useState<{ id: string; rank: number }[]>([]);
  const [unfolded, setUnfolded] = useState(false);

  const enter = useCallback((id: string, rank: number) => {
    setBanners((others) => sortBy([...others, { id, rank }], ['rank']));
    return () => setBanners((all) => all.filter((banner) => banner.id !== id));
  }, []);

  return (
    <NoticeSlotContext value={{ enter, shows: (id) => unfolded || id === banners[0]?.id }}>
      {Children.map(children, (child, rank) => (
        <NoticeRankContext value={rank}>{child}</NoticeRankContext>
      ))}
      {banners.length > 1 && (
        <Button
          variant="quiet"
          size="small"
          label={unfolded ? t('today.notices.fewer') : t('today.notices.more', { count: banners.length - 1 })}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          className="-my-3 max-w-full self-end px-1"
        />
      )}
    </NoticeSlotContext>
  );
}
