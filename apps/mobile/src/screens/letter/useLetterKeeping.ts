import type { Day, LetterContent, MediaFile } from '@journal/core';
import type { ComponentProps } from 'react';

import type { LetterPaper } from '@/components/letter';
import { useBusy } from '@/hooks/useBusy';
import { useI18n } from '@/i18n/useI18n';
import { disk } from '@/lib/services';
import { copyPrivately } from '@/lib/sharing/clipboard';
import { shareFile } from '@/lib/sharing/shareFile';
import { showToast } from '@/stores/toastStore';

const MIME_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  m4a: 'audio/mp4',
  webm: 'audio/webm',
};

/** Copies a letter's words, and saves or shares its photos and voice. Not for one that is or may yet be sealed. */
export function useLetterKeeping(
  decisionId: string,
  content: LetterContent,
  datedOn: Day | undefined,
): ComponentProps<typeof LetterPaper>['keeping'] {
  const { t } = useI18n();
  const [, run] = useBusy();

  async function copy(): Promise<void> {
    await copyPrivately(content.text).then(
      () => showToast(t('compose.reading.copied')),
      () => showToast(t('compose.reading.notCopied'), 'problem'),
    );
  }

  /** Shares a copy, because sharing takes its file away. */
  async function share({ file }: MediaFile, part: string): Promise<void> {
    const extension = file.slice(file.lastIndexOf('.') + 1);
    const bytes = await disk.files.readBytes(decisionId, file);
    if (!bytes) return showToast(t('compose.reading.fileMissing'), 'problem');
    const mimeType = MIME_TYPES[extension] ?? 'application/octet-stream';
    await shareFile({ name: `letter-${datedOn ?? 'draft'}-${part}.${extension}`, mimeType, bytes });
  }

  const handleShare = (media: MediaFile, part: string): void =>
    run(() => share(media, part).catch(() => showToast(t('compose.reading.notShared'), 'problem')));

  return {
    onCopyText: () => void copy(),
    onSharePhoto: (photo) => handleShare(photo, `photo-${content.photos.indexOf(photo) + 1}`),
    onShareVoice: (voice) => handleShare(voice, 'voice'),
  };
}
