import type { LibraryRefusalCode, Refusal } from '@journal/core';
import { useState } from 'react';

import { useBusy } from '@/hooks/useBusy';
import { useI18n } from '@/i18n/useI18n';
import type { LibraryChange } from '@/stores/library/libraryActions';

import { useRefusalHandler } from '../shell/useRefusalHandler';

interface Problem {
  field?: string;
  message: string;
}

interface LibraryChanger {
  busy: boolean;
  problem: Problem | null;
  clearProblem(): void;
  /** A limit of Basic opens the Paywall, and any other refusal becomes the problem. */
  change(action: () => LibraryChange, onDone: () => void): void;
}

export function useLibraryChange(): LibraryChanger {
  const words = useI18n();
  const { report } = useRefusalHandler();
  const [busy, run] = useBusy();
  const [problem, setProblem] = useState<Problem | null>(null);

  function handleRefusal({ code, field, limit }: Refusal<LibraryRefusalCode>): void {
    if (code === 'needs-pro') return report({ code });
    const ours =
      code === 'name-required' || code === 'name-taken' || code === 'item-deleted' || code === 'library-full';
    setProblem({
      field,
      message: ours ? words.t(`library.refusals.${code}`) : words.refusal({ code, limit }),
    });
  }

  return {
    busy,
    problem,
    clearProblem: () => setProblem(null),
    change: (action, onDone) =>
      run(async () => {
        setProblem(null);
        const changed = await action();
        if (changed.ok) onDone();
        else handleRefusal(changed.refusal);
      }),
  };
}
