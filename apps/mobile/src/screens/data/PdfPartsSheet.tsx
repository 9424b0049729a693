import { useState, type ReactNode } from 'react';

import { Button, Sheet, Text } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useI18n } from '@/i18n/useI18n';
import type { PdfPart } from '@/stores/data/exportActions';

import { offerPart } from './useExports';

interface PdfPartsSheetProps {
  parts: PdfPart[];
  onClose(): void;
}

export default function PdfPartsSheet({ parts, onClose }: PdfPartsSheetProps): ReactNode {
  const { t } = useI18n();
  const [last, setLast] = useState<{ part: PdfPart; failed: boolean } | null>(null);
  const [busy, run] = useBusy();

  async function offer(part: PdfPart): Promise<void> {
    setLast({ part, failed: false });
    await offerPart(part).catch(() => setLast({ part, failed: true }));
  }

  return (
    <Sheet
      visible
      title={t('data.export.parts')}
      onClose={onClose}
      error={last?.failed ? t('data.export.refusals.failed') : null}
    >
      <Text variant="meta">{t('data.export.partsNote')}</Text>
      {parts.map((part, index) => (
        <Button
          key={part.name}
          variant={part === last?.part ? 'tinted' : 'secondary'}
          label={t('data.export.part', { number: index + 1, total: parts.length })}
          busy={busy && part === last?.part}
          onPress={() => run(() => offer(part))}
        />
      ))}
    </Sheet>
  );
}
