import type { ParsedImport } from '@journal/formats/import';
import { useMemo, useRef, useState, type ReactNode } from 'react';

import { ImportSummary, ProgressBar } from '@/components/data';
import { Sheet } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { announce } from '@/lib/device/assistive';
import { previewImport, runImport, type ImportReport } from '@/stores/data/importActions';

import { useRefusalHandler } from '../shell/useRefusalHandler';

interface ImportSheetProps {
  parsed: ParsedImport;
  onClose(): void;
}

/** The preview, then the progress, then what happened. Closing it during the import stops the import. */
export default function ImportSheet({ parsed, onClose }: ImportSheetProps): ReactNode {
  const { t } = useI18n();
  const { report: offerPro } = useRefusalHandler();
  const limits = useLimits();
  const [report, setReport] = useState<ImportReport | null>(null);
  const [progress, setProgress] = useState(0);
  const [busy, run] = useBusy();
  const stop = useRef<AbortController>(null);
  // After an import, rows can be left by a full disk, a stop, or a limit that buying Pro has lifted since.
  const { shown, rowsLeft } = useMemo(() => {
    const preview = previewImport(parsed, limits);
    return { shown: report ?? preview, rowsLeft: preview.rows.length > 0 };
  }, [parsed, limits, report]);

  async function importRows(): Promise<void> {
    stop.current = new AbortController();
    setProgress(0);
    const ended = await runImport(parsed, { onProgress: setProgress, signal: stop.current.signal });
    setReport(ended);
    announce(t('data.import.created', { count: ended.rows.length }));
  }

  return (
    <Sheet
      visible
      title={t(report ? 'data.import.result' : 'data.import.preview')}
      onClose={busy ? () => stop.current?.abort() : onClose}
      error={report?.failure && !busy ? t('data.import.interrupted') : null}
      primary={
        rowsLeft
          ? { label: t('data.import.confirm'), busy, onPress: () => run(importRows) }
          : { label: t('common.done'), onPress: onClose }
      }
    >
      {busy ? (
        <ProgressBar label={t('data.import.working')} share={progress} />
      ) : (
        <ImportSummary parsed={shown} done={report !== null} onSeePro={offerPro} />
      )}
    </Sheet>
  );
}
