import type { RestorePreview } from '@journal/backup';
import type { ReactNode } from 'react';

import { MenuGroup, MenuRow, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface RestoreCountsProps {
  preview: RestorePreview;
  done: boolean;
}

// Deletes come first, so that they cannot be scrolled out of sight.
const LINES = [
  { name: 'deletedDecisions', icon: 'trash-outline', tone: 'notice' },
  { name: 'newDecisions', icon: 'add-circle-outline', tone: 'action' },
  { name: 'updatedDecisions', icon: 'create-outline', tone: 'info' },
  { name: 'sealedLetters', icon: 'mail-outline', tone: 'accent' },
  { name: 'incompleteLetters', icon: 'image-outline', tone: 'notice' },
  { name: 'repairedLetters', icon: 'images-outline', tone: 'info' },
  { name: 'libraryItems', icon: 'pricetags-outline', tone: 'info' },
] as const;

export default function RestoreCounts({ preview, done }: RestoreCountsProps): ReactNode {
  const { t } = useI18n();
  const { destroyedLetters, damage } = preview;
  const lines = LINES.filter(({ name }) => preview[name] > 0);
  const nothing = damage ? 'nothingLeft' : preview.stayDeleted > 0 ? 'nothingNew' : 'nothing';
  const destroys = destroyedLetters > 0 && !done;

  if (lines.length === 0)
    return <Text>{t(`backup.preview.${preview.changesAnything ? 'onlyDeletes' : nothing}`)}</Text>;
  return (
    <MenuGroup footnote={preview.sealedLetters > 0 ? t('backup.preview.sealedNote') : undefined}>
      {lines.map(({ name, ...look }) => (
        <MenuRow
          key={name}
          {...look}
          label={t(`backup.preview.${name}`, { count: preview[name] })}
          detail={
            name === 'deletedDecisions' && !done
              ? t(destroys ? 'backup.preview.destroys' : 'backup.preview.deletedThere', {
                  count: destroyedLetters,
                })
              : undefined
          }
        />
      ))}
    </MenuGroup>
  );
}
