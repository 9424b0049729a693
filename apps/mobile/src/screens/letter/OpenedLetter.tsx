import type { Day, Letter, MediaFile } from '@journal/core';
import type { ReactNode } from 'react';

import { LetterPaper } from '@/components/letter';
import { useBusy } from '@/hooks/useBusy';
import { useI18n } from '@/i18n/useI18n';
import { disk } from '@/lib/services';
import { copyPrivately } from '@/lib/sharing/clipboard';
import { shareFile } from '@/lib/sharing/shareFile';
import { showToast } from '@/stores/toastStore';
import type { Paper } from '@/theme/skins';

const MIME_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  m4a: 'audio/mp4',
  webm: 'audio/webm',
};

interface OpenedLetterProps {
  decisionId: string;
  letter: Extract<Letter, { state: 'opened' }>;
  dueDate: Day;
  paper: Paper;
}

/** A letter once it is the user's own again: its words can be copied, and its photos and voice saved or shared. */
export default function OpenedLetter({
  letter: { content, sealedOn },
  ...stationery
}: OpenedLetterProps): ReactNode {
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
    const bytes = await disk.files.readBytes(stationery.decisionId, file);
    if (!bytes) return showToast(t('compose.reading.fileMissing'), 'problem');
    const mimeType = MIME_TYPES[extension] ?? 'application/octet-stream';
    await shareFile({ name: `letter-${sealedOn}-${part}.${extension}`, mimeType, bytes });
  }

  const handleShare = (media: MediaFile, part: string): void =>
    run(() => share(media, part).catch(() => showToast(t('compose.reading.notShared'), 'problem')));

  return (
    <LetterPaper
      {...stationery}
      content={content}
      sealedOn={sealedOn}
      keeping={{
        onCopyText: () => void copy(),
        onSharePhoto: (photo) => handleShare(photo, `photo-${content.photos.indexOf(photo) + 1}`),
        onShareVoice: (voice) => handleShare(voice, 'voice'),
      }}
    />
  );
}
