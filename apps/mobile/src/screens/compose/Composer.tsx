import {
  BLANK_LETTER,
  checkLetterContent,
  daysBetween,
  isEmptyLetter,
  type CycleEntry,
  type LetterContent,
  type Result,
} from '@journal/core';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Dateline, PaperSheet } from '@/components/letter';
import { Banner, Screen, Text } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useSkin } from '@/hooks/useSkin';
import { useStepBack } from '@/hooks/useStepBack';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { getDraft } from '@/stores/drafts/draftStore';
import { clearPhotoRefusal, getPhotoImport } from '@/stores/drafts/photoImportStore';
import { useScheme } from '@/theme';

import ComposeFooter from './ComposeFooter';
import type { ComposeProblem, ReportProblem } from './composeProblem';
import DraftPhotos from './DraftPhotos';
import DraftPreview from './DraftPreview';
import DraftSealSheet from './DraftSealSheet';
import DraftText from './DraftText';
import DraftVoice from './DraftVoice';
import { useLetterRefusal } from './useLetterRefusal';
import { usePhotoImport } from './usePhotoImport';
import { goBack } from '../shell/navigation';

interface ComposerProps extends CycleEntry {
  onSeal: () => Promise<Result<unknown>>;
}

export default function Composer({ onSeal, ...entry }: ComposerProps): ReactNode {
  const { decision, cycle } = entry;
  const { t, day } = useI18n();
  const refusal = useLetterRefusal();
  const today = useToday();
  const limits = useLimits();
  const paper = useSkin().paper[useScheme()];
  const [problem, setProblem] = useState<ComposeProblem | null>(null);
  const [previewing, setPreviewing] = useState(false);
  const [confirming, setConfirming] = useState(false);
  const [recording, setRecording] = useState(false);

  useStepBack(previewing, () => setPreviewing(false));

  const report: ReportProblem = (message, remedy) => {
    setProblem(message === null ? null : { message, remedy });
    // A photo that was left out stays mentioned until the rest of its pick is in.
    if (!getPhotoImport(cycle.id).progress) clearPhotoRefusal(cycle.id);
  };
  const handleOutcome = (outcome: Result<unknown>): void =>
    report(outcome.ok ? null : refusal(outcome.refusal));
  const importing = usePhotoImport(cycle.id, report);
  const written = (): LetterContent => getDraft('letter', cycle.id)?.content ?? BLANK_LETTER;

  function handlePreview(): void {
    const empty = isEmptyLetter(written()) && importing.adding === null;
    report(empty ? refusal({ code: 'letter-empty' }) : null);
    setPreviewing(!empty && !previewing);
  }

  function handleAskToSeal(): void {
    Keyboard.dismiss();
    const checked = checkLetterContent(written(), limits);
    const refused = checked?.code === 'letter-empty' && importing.adding !== null ? null : checked;
    report(refused && refusal(refused));
    setConfirming(!refused);
  }

  return (
    <Screen
      // Each side starts at its top.
      key={previewing ? 'preview' : 'writing'}
      title={t(previewing ? 'compose.preview' : 'compose.title')}
      onBack={() => (previewing ? setPreviewing(false) : goBack(`/decision/${decision.id}`))}
      footer={
        <ComposeFooter
          problem={
            confirming ? null : (problem ?? (importing.leftOut ? { message: importing.leftOut } : null))
          }
          previewing={previewing}
          disabled={recording}
          onPreview={handlePreview}
          onSeal={handleAskToSeal}
        />
      }
    >
      {previewing ? (
        <DraftPreview {...entry} datedOn={today} />
      ) : (
        <View className="grow gap-3">
          <View className="-mt-2">
            <Text variant="label" numberOfLines={1}>
              {decision.title}
            </Text>
            <Text variant="meta">{t('common.opensOn', { date: day(cycle.dueDate) })}</Text>
          </View>
          {daysBetween(today, cycle.dueDate) === 1 && (
            <Banner icon="moon-outline" message={t('compose.lastDay')} />
          )}
          <PaperSheet paper={paper} className="mb-3 grow">
            <Dateline day={today} paper={paper} />
            <DraftText {...entry} paper={paper} onProblem={report} />
          </PaperSheet>
          <DraftPhotos {...entry} paper={paper} importing={importing} onOutcome={handleOutcome} />
          <DraftVoice
            {...entry}
            paper={paper}
            onOutcome={handleOutcome}
            onProblem={report}
            onRecordingChange={setRecording}
          />
        </View>
      )}
      {confirming && (
        <DraftSealSheet
          cycle={cycle}
          importing={importing}
          problem={problem?.message ?? null}
          onSeal={onSeal}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
