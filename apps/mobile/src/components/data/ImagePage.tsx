import { IMAGE_TYPE, photoWidthShare, type TextKind, type VisibleBlock } from '@journal/formats/export';
import type { ReactNode, Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { CardFrame, CardPhoto, CardText } from '@/components/share';
import { Text } from '@/components/ui';
import type { Paper } from '@/theme/skins';

const LOOKS: Record<TextKind, { tone: 'ink' | 'faded' | 'accent'; fontWeight: '400' | '700' }> = {
  cover: { tone: 'ink', fontWeight: '700' },
  title: { tone: 'ink', fontWeight: '700' },
  heading: { tone: 'accent', fontWeight: '700' },
  label: { tone: 'faded', fontWeight: '700' },
  text: { tone: 'ink', fontWeight: '400' },
  item: { tone: 'ink', fontWeight: '400' },
  note: { tone: 'faded', fontWeight: '400' },
};

interface ImagePageProps {
  ref: Ref<HostInstance>;
  blocks: VisibleBlock[];
  pageLabel?: string;
  paper: Paper;
  /** Called with the photo's place among the blocks. */
  onPhotoSettled(index: number): void;
}

export default function ImagePage({
  ref,
  blocks,
  pageLabel,
  paper,
  onPhotoSettled,
}: ImagePageProps): ReactNode {
  function draw(block: VisibleBlock, index: number): ReactNode {
    if (block.kind === 'photo') {
      const { decisionId, media, text } = block;
      return (
        <View key={index} style={{ width: `${photoWidthShare(media) * 100}%`, alignSelf: 'center' }}>
          <CardPhoto
            whole
            decisionId={decisionId}
            photo={media}
            label={text}
            columns={1}
            onSettled={() => onPhotoSettled(index)}
          />
        </View>
      );
    }
    const { tone, fontWeight } = LOOKS[block.kind];
    const style = [
      IMAGE_TYPE[block.kind],
      { color: paper[tone], fontWeight },
      index === 0 && { marginTop: 0 },
    ];
    return (
      <Text key={index} allowFontScaling={false} style={style}>
        {block.kind === 'item' ? `• ${block.text}` : block.text}
      </Text>
    );
  }

  return (
    <CardFrame ref={ref} paper={paper}>
      <View>{blocks.map(draw)}</View>
      {pageLabel !== undefined && (
        <CardText kind="label" paper={paper} tone="faded" centred>
          {pageLabel}
        </CardText>
      )}
    </CardFrame>
  );
}
