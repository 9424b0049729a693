import {
  needsAnswer,
  placeKey,
  type Choices,
  type ImportPlan,
  type ImportRow,
  type Place,
} from '@journal/formats/import';
import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';

import { ImportFiles, ImportSummary, ProgressBar } from '@/components/data';
import { Sheet } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { announce } from '@/lib/device/assistive';
import { previewImport, runImport } from '@/stores/data/importActions';

import { toggled } from './toggled';
import { useImportFiles, type PickedFile } from './useImportFiles';
import { useRefusalHandler } from '../shell/useRefusalHandler';

interface ImportSheetProps {
  picked: PickedFile[];
  onClose(): void;
}

/** Rows that this sheet has imported are now in the journal, but must not be listed as doubles. */
function withoutImported(plan: ImportPlan, imported: ImportRow[]): ImportPlan {
  const keys = new Set(imported.map(placeKey));
  const isLeft = (place: Place): boolean => !keys.has(placeKey(place));
  return { ...plan, skipped: plan.skipped.filter(isLeft), similar: plan.similar.filter(isLeft) };
}

/** The preview, then the progress, then what happened. Closing it during the import stops the import. */
export default function ImportSheet({ picked, onClose }: ImportSheetProps): ReactNode {
  const { t } = useI18n();
  const { report: offerPro } = useRefusalHandler();
  const limits = useLimits();
  const [parsed, choose] = useImportFiles(picked);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [imported, setImported] = useState<ImportRow[] | null>(null);
  const [problem, setProblem] = useState<'interrupted' | 'answerFirst' | null>(null);
  const [progress, setProgress] = useState(0);
  const [busy, run] = useBusy();
  const stop = useRef<AbortController>(null);
  // After an import, rows can be left by a full disk, a stop, or a limit that buying Pro has lifted since.
  const plan = useMemo(
    () => withoutImported(previewImport(parsed, limits, ticked), imported ?? []),
    [parsed, limits, ticked, imported],
  );
  const unanswered = parsed.files.some(needsAnswer);
  const canImport = plan.rows.length > 0 || unanswered;

  async function importRows(): Promise<void> {
    if (unanswered) return setProblem('answerFirst');
    stop.current = new AbortController();
    setProgress(0);
    setProblem(null);
    const report = await runImport(parsed, { ticked, onProgress: setProgress, signal: stop.current.signal });
    setImported([...(imported ?? []), ...report.rows]);
    setTicked(new Set());
    setProblem(report.failure && 'interrupted');
    announce(t('data.import.created', { count: report.rows.length }));
  }

  function handleChoose(file: number, choices: Choices): void {
    setProblem(null);
    choose(file, choices);
  }

  function openBackup(): void {
    onClose();
    router.push('/settings/backup');
  }

  return (
    <Sheet
      visible
      title={t(imported ? 'data.import.result' : 'data.import.preview')}
      onClose={busy ? () => stop.current?.abort() : onClose}
      error={problem && t(`data.import.${problem}`)}
      primary={
        canImport
          ? { label: t('data.import.confirm'), busy, onPress: () => run(importRows) }
          : { label: t('common.done'), onPress: onClose }
      }
    >
      {busy && !unanswered ? (
        <ProgressBar label={t('data.import.working')} share={progress} />
      ) : (
        <ImportSummary
          plan={plan}
          imported={imported}
          ticked={ticked}
          onTick={(key) => setTicked(toggled(ticked, key))}
          onSeePro={offerPro}
          onOpenBackup={openBackup}
        >
          {!imported?.length && <ImportFiles files={parsed.files} onChoose={handleChoose} />}
        </ImportSummary>
      )}
    </Sheet>
  );
}
