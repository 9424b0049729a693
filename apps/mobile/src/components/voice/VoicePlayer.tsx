import { minutesAndSeconds, type VoiceNote } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useStopWhenAway } from '@/hooks/useStopWhenAway';
import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

import Scrubber from './Scrubber';
import { useVoicePlayback } from './useVoicePlayback';
import VoiceStrip from './VoiceStrip';

interface VoicePlayerProps {
  decisionId: string;
  note: VoiceNote;
  paper: Paper;
}

function NotePlayer({ decisionId, note, paper }: VoicePlayerProps): ReactNode {
  const { t } = useI18n();
  const uri = useMediaUri(decisionId, note.file);
  const playback = useVoicePlayback(uri, note.seconds);
  const { playing, position } = playback;
  useStopWhenAway(playback.pause);

  if (uri === null) {
    return (
      <VoiceStrip paper={paper}>
        <View className="pl-3">
          <Icon name="mic-off-outline" size={22} tint={paper.faded} />
        </View>
        <Text variant="meta" className="flex-1 pr-3" style={{ color: paper.faded }}>
          {t('voice.missing')}
        </Text>
      </VoiceStrip>
    );
  }

  return (
    <VoiceStrip paper={paper}>
      <Touchable
        aria-label={t(playing ? 'voice.pause' : 'voice.play')}
        disabled={uri === undefined}
        onPress={playing ? playback.pause : playback.play}
        className="items-center justify-center rounded-full"
        style={{ width: 48, height: 48, paddingLeft: playing ? 0 : 3, backgroundColor: paper.accent }}
      >
        <Icon name={playing ? 'pause' : 'play'} size={22} tint={paper.sheet} />
      </Touchable>
      {playback.failed ? (
        <Text role="alert" variant="meta" className="flex-1" style={{ color: paper.faded }}>
          {t('voice.unplayable')}
        </Text>
      ) : (
        <Scrubber note={note} paper={paper} playback={playback} />
      )}
      <Text
        aria-hidden
        variant="label"
        style={{ color: paper.faded, paddingRight: 10, fontVariant: ['tabular-nums'] }}
      >
        {minutesAndSeconds(playing || position > 0 ? position : note.seconds)}
      </Text>
    </VoiceStrip>
  );
}

/** A new take in the same place starts silent, at its beginning. */
export default function VoicePlayer(props: VoicePlayerProps): ReactNode {
  return <NotePlayer key={props.note.file} {...props} />;
}
