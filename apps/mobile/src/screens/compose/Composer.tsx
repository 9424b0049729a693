import {
  BLANK_LETTER,
  checkLetterContent,
  isEmptyLetter,
  type CycleEntry,
  type LetterContent,
  type Result,
} from '@journal/core';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { SealSheet } from '@/components/compose';
import { Dateline, LetterPaper, PaperSheet } from '@/components/letter';
import { Button, ErrorText, Screen, Text } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useLimits } from '@/hooks/usePlan';
import { useSkin } from '@/hooks/useSkin';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { getDraft, useDraftStore } from '@/stores/drafts/draftStore';
import { useScheme } from '@/theme';

import DraftPhotos from './DraftPhotos';
import DraftText from './DraftText';
import DraftVoice from './DraftVoice';
import { usePhotoImport } from './usePhotoImport';
import { goBack } from '../shell/navigation';

interface ComposerProps extends CycleEntry {
  onSeal: () => Promise<Result<unknown>>;
}

export default function Composer({ decision, cycle, onSeal }: ComposerProps): ReactNode {
  const { t, day, refusal } = useI18n();
  const today = useToday();
  const limits = useLimits();
  const skin = useSkin();
  const paper = skin.paper[useScheme()];
  const unsaved = useDraftStore((state) => state.unsaved);
  const [problem, setProblem] = useState<string | null>(null);
  const [preview, setPreview] = useState<LetterContent | null>(null);
  const [confirming, setConfirming] = useState(false);
  const [recording, setRecording] = useState(false);
  const [sealing, runSeal] = useBusy();
  const importing = usePhotoImport(cycle.id, setProblem);

  const gathering = recording || importing.progress !== null;
  const written = (): LetterContent => getDraft('letter', cycle.id)?.content ?? BLANK_LETTER;
  const handleOutcome = (outcome: Result<unknown>): void =>
    setProblem(outcome.ok ? null : refusal(outcome.refusal));

  function handlePreview(): void {
    const empty = isEmptyLetter(written());
    setProblem(empty ? refusal({ code: 'letter-empty' }) : null);
    setPreview(empty || preview ? null : written());
  }

  function handleAskToSeal(): void {
    Keyboard.dismiss();
    const refused = checkLetterContent(written(), limits);
    setProblem(refused && refusal(refused));
    setConfirming(!refused);
  }

  const footer = (
    <>
      <ErrorText message={confirming ? null : (problem ?? (unsaved ? t('common.draftUnsaved') : null))} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <Button
          variant="secondary"
          label={t(preview ? 'compose.keepWriting' : 'compose.preview')}
          disabled={gathering}
          onPress={handlePreview}
          className="max-w-full grow"
        />
        <Button
          label={t('compose.seal')}
          disabled={gathering}
          onPress={handleAskToSeal}
          className="max-w-full grow-[4]"
        />
      </View>
    </>
  );

  return (
    <Screen
      // Each side starts at its top.
      key={preview ? 'preview' : 'writing'}
      title={t(preview ? 'compose.preview' : 'compose.title')}
      onBack={() => (preview ? setPreview(null) : goBack(`/decision/${decision.id}`))}
      footer={footer}
    >
      {preview ? (
        <LetterPaper
          decisionId={decision.id}
          content={preview}
          paper={paper}
          sealedOn={today}
          dueDate={cycle.dueDate}
        />
      ) : (
        <View className="grow gap-3">
          <View className="-mt-2">
            <Text variant="label" numberOfLines={1}>
              {decision.title}
            </Text>
            <Text variant="meta">{t('common.opensOn', { date: day(cycle.dueDate) })}</Text>
          </View>
          <PaperSheet paper={paper} className="mb-3 grow">
            <Dateline day={today} paper={paper} />
            <DraftText cycleId={cycle.id} paper={paper} onEdit={() => setProblem(null)} />
          </PaperSheet>
          <DraftPhotos
            decision={decision}
            cycle={cycle}
            paper={paper}
            importing={importing}
            onOutcome={handleOutcome}
          />
          <DraftVoice
            decision={decision}
            cycle={cycle}
            paper={paper}
            onOutcome={handleOutcome}
            onProblem={setProblem}
            onRecordingChange={setRecording}
          />
        </View>
      )}
      <SealSheet
        visible={confirming}
        skin={skin}
        dueDate={cycle.dueDate}
        busy={sealing}
        error={problem}
        onSeal={() => runSeal(() => onSeal().then(handleOutcome))}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  );
}
