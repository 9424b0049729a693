import { useState } from 'react';

import { useBusy } from '@/hooks/useBusy';
import { useI18n } from '@/i18n/useI18n';
import { streamedFile } from '@/lib/files/streamedFile';
import { copyPrivately } from '@/lib/sharing/clipboard';
import { offerPdf } from '@/lib/sharing/offerPdf';
import { shareFile } from '@/lib/sharing/shareFile';
import {
  exportCsv,
  exportIcs,
  exportMarkdown,
  exportPdf,
  exportZip,
  markdownToCopy,
  type PdfPart,
  type ZipFile,
} from '@/stores/data/exportActions';
import { exportSource, type ExportResult } from '@/stores/data/exportSource';
import { showToast } from '@/stores/toastStore';

import { useRefusalHandler } from '../shell/useRefusalHandler';

export type ExportKind = 'markdown' | 'copy' | 'ics' | 'csv' | 'pdf' | 'image' | 'choose' | 'zip';

type ExportStep =
  { sheet: 'parts'; parts: PdfPart[] } | { sheet: 'choose' } | { sheet: 'image'; ids?: ReadonlySet<string> };

interface Exports {
  running: { kind: ExportKind; share: number } | null;
  start(kind: ExportKind): void;
  /** The step of an export that needs a sheet. */
  step: ExportStep | null;
  setStep(step: ExportStep | null): void;
}

export async function offerPart({ html, name }: PdfPart): Promise<void> {
  await offerPdf(await html(), name);
}

export async function offerZip({ name, fill }: ZipFile): Promise<void> {
  const mimeType = 'application/zip';
  await shareFile({ name, mimeType, uri: await streamedFile(mimeType, fill) });
}

export function useExports(): Exports {
  const { t } = useI18n();
  const { report } = useRefusalHandler();
  const [running, setRunning] = useState<Exports['running']>(null);
  const [step, setStep] = useState<ExportStep | null>(null);
  const [, run] = useBusy();

  async function deliver<T>(made: ExportResult<T>, hand: (value: T) => unknown): Promise<void> {
    if (made.ok) await hand(made.value);
    else if (made.refusal.code === 'needs-pro') report({ code: 'needs-pro' });
    else showToast(t(`data.export.refusals.${made.refusal.code}`), 'problem');
  }

  async function make(kind: ExportKind): Promise<void> {
    const onProgress = (share: number): void => setRunning({ kind, share });
    onProgress(0);
    switch (kind) {
      case 'markdown':
        return deliver(await exportMarkdown(onProgress), shareFile);
      case 'copy':
        return deliver(await markdownToCopy(onProgress), (text) =>
          copyPrivately(text).then(() => showToast(t('data.export.copied'))),
        );
      case 'ics':
        return deliver(exportIcs(), shareFile);
      case 'csv':
        return deliver(await exportCsv(onProgress), shareFile);
      case 'pdf':
        return deliver(await exportPdf(onProgress), (parts) =>
          parts.length === 1 && parts[0] ? offerPart(parts[0]) : setStep({ sheet: 'parts', parts }),
        );
      case 'image':
      case 'choose':
        return deliver(exportSource('rich'), () => setStep({ sheet: kind }));
      case 'zip':
        return deliver(await exportZip(onProgress), offerZip);
    }
  }

  function start(kind: ExportKind): void {
    run(() =>
      make(kind)
        .catch(() => showToast(t('data.export.refusals.failed'), 'problem'))
        .finally(() => setRunning(null)),
    );
  }

  return { running, start, step, setStep };
}
