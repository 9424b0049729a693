import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';

import { envelopeIn, through, type Box } from '@/components/envelope';
import BreakingEnvelope from '@/components/envelope/BreakingEnvelope';
import Layer from '@/components/envelope/Layer';
import { Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';
import type { Skin } from '@/theme/skins';

import HoldTarget from './HoldTarget';
import { sheetIn } from './pageLayout';
import StageButton from './StageButton';
import StageHeading from './StageHeading';
import { useOpening } from './useOpening';

export interface OpeningSceneProps {
  skin: Skin;
  heading: string;
  detail: string;
  /** Written on the envelope. */
  inscription: string;
  /** Stores the opening. Gives the words for a failure, else null. */
  unseal(): Promise<string | null>;
  onUnfolded(): void;
}

const WIDEST_ENVELOPE = 340;

/** From the sealed envelope to a blank sheet that lies exactly where the letter will. */
export default function OpeningScene({
  skin,
  heading,
  detail,
  inscription,
  unseal,
  onUnfolded,
}: OpeningSceneProps): ReactNode {
  const { t } = useI18n();
  const stage = skin.stage[useScheme()];
  const { hold, snap, progress, spent, problem, open } = useOpening(unseal, onUnfolded);
  const [letGo, setLetGo] = useState(false);
  const [scene, setScene] = useState<Box>();
  const [room, setRoom] = useState<Box>();
  const marks = useMemo(
    () =>
      scene &&
      room &&
      room.width > 0 && { envelope: envelopeIn(room, WIDEST_ENVELOPE), sheet: sheetIn(scene) },
    [scene, room],
  );

  const hushing = useAnimatedStyle(() => ({
    opacity: (1 - 0.45 * hold.get()) * (1 - through(snap.get(), [0, 0.6])),
  }));

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <View className="flex-1" onLayout={(event) => setScene(event.nativeEvent.layout)}>
        <Layer style={[{ flexGrow: 3, justifyContent: 'flex-end' }, hushing]}>
          <StageHeading stage={stage} heading={heading} detail={detail} />
        </Layer>
        <View
          className="mx-8 my-4 min-h-16 shrink grow basis-64 items-center justify-center"
          onLayout={(event) => setRoom(event.nativeEvent.layout)}
        >
          <HoldTarget
            width={marks ? marks.envelope.width : 0}
            height={marks ? marks.envelope.height : 0}
            hold={hold}
            spent={spent}
            onOpen={open}
            onLetGo={() => setLetGo(true)}
          />
        </View>
        <Layer style={[{ flexGrow: 3, minHeight: 120 }, hushing]}>
          <View className="min-h-30 items-center gap-2 px-6 pb-2">
            <Text
              variant="meta"
              className="text-center tracking-wide"
              style={{ color: problem ? stage.ink : stage.faded }}
            >
              {problem ?? t(letGo ? 'ritual.keepHolding' : 'ritual.hold')}
            </Text>
            {letGo && !problem && (
              <StageButton quiet stage={stage} label={t('ritual.withoutHolding')} onPress={open} />
            )}
          </View>
        </Layer>
        {marks ? (
          <BreakingEnvelope
            skin={skin}
            marks={marks}
            inscription={inscription}
            hold={hold}
            snap={snap}
            progress={progress}
          />
        ) : null}
      </View>
    </GestureHandlerRootView>
  );
}
