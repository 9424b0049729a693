import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { through } from '@/components/envelope';
import Layer from '@/components/envelope/Layer';
import { Appear } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';

import LetterPage from './LetterPage';
import OpeningScene, { type OpeningSceneProps } from './OpeningScene';
import RitualStage from './RitualStage';
import StageButton from './StageButton';

interface RitualProps extends Omit<OpeningSceneProps, 'onUnfolded'> {
  /** Begins at the letter, not at the envelope. */
  startsOpen?: boolean;
  /** Takes the place of Replay in the top bar. */
  accessory?: ReactNode;
  letter: ReactNode;
  footer: ReactNode;
  onClose(): void;
}

const INK_MS = 700;

/** The envelope, then the letter. The letter is first drawn once the sheet lies flat, and fades in over it. */
export default function Ritual({
  startsOpen = false,
  accessory,
  letter,
  footer,
  onClose,
  ...scene
}: RitualProps): ReactNode {
  const { t } = useI18n();
  const stage = scene.skin.stage[useScheme()];
  const [phase, setPhase] = useState<'envelope' | 'inking' | 'letter'>(startsOpen ? 'letter' : 'envelope');
  const ink = useSharedValue(startsOpen ? 1 : 0);

  useEffect(() => {
    if (phase !== 'inking') return;
    ink.set(
      withTiming(1, { duration: INK_MS, reduceMotion: ReduceMotion.Never }, (finished) => {
        if (finished) scheduleOnRN(setPhase, 'letter');
      }),
    );
  }, [phase, ink]);

  const appearing = useAnimatedStyle(() => ({ opacity: ink.get() }));
  const leaving = useAnimatedStyle(() => ({ opacity: 1 - through(ink.get(), [0.9, 1]) }));

  function handleReplay(): void {
    ink.set(0);
    setPhase('envelope');
  }

  const replay = phase === 'letter' && (
    <Appear rise={0}>
      <StageButton quiet stage={stage} icon="refresh" label={t('ritual.replay')} onPress={handleReplay} />
    </Appear>
  );

  return (
    <RitualStage stage={stage} onClose={onClose} accessory={accessory ?? replay}>
      <View className="flex-1">
        {phase !== 'letter' && (
          <Layer aria-hidden={phase === 'inking'} style={[StyleSheet.absoluteFill, leaving]}>
            <OpeningScene {...scene} onUnfolded={() => setPhase('inking')} />
          </Layer>
        )}
        {phase !== 'envelope' && (
          <Layer
            needsOffscreenAlphaCompositing={phase === 'inking'}
            style={[StyleSheet.absoluteFill, appearing]}
          >
            <LetterPage stage={stage} footer={footer}>
              {letter}
            </LetterPage>
          </Layer>
        )}
      </View>
    </RitualStage>
  );
}
