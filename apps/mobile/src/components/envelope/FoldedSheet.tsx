import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';
import type { Skin } from '@/theme/skins';

import { sheetPose, through, type Marks } from './choreography';
import Inscription from './Inscription';
import Layer from './Layer';
import Leaf from './Leaf';
import SheetPanel from './SheetPanel';

interface FoldedSheetProps {
  papers: Skin['paper'];
  marks: Marks;
  progress: SharedValue<number>;
  /** Draws lines that stand for handwriting. */
  written: boolean;
}

const LIFT = '0 2px 10px rgba(24, 12, 2, 0.3)';

/** A sheet folded in three, as a letter is. */
export default function FoldedSheet({ papers, marks, progress, written }: FoldedSheetProps): ReactNode {
  const { t } = useI18n();
  const scheme = useScheme();
  const { x, y, width, height } = marks.sheet;
  const third = height / 3;
  const moving = useAnimatedStyle(() => {
    const pose = sheetPose(progress.get(), marks);
    return { transform: [{ translateY: pose.y }, { rotate: `${pose.tilt}deg` }, { scale: pose.scale }] };
  });
  const uncovering = useAnimatedStyle(() => ({ opacity: 0.2 * (1 - through(progress.get(), [0.78, 0.98])) }));
  const folded = useAnimatedStyle(() => ({ opacity: 1 - through(progress.get(), [0.76, 0.92]) }));
  const flat = useAnimatedStyle(() => ({ opacity: 0.6 * through(progress.get(), [0.97, 1]) }));

  // Its back is pale in the dark too, or it would be lost against the stage.
  const back = { paper: papers.light, shadeColor: papers.light.ink, width, height: third };
  const panel = scheme === 'dark' ? { ...back, paper: papers.dark, shadeColor: '#000' } : back;
  const shade = <View className="flex-1" style={{ backgroundColor: panel.shadeColor }} />;
  const leaf = { progress, length: third, shade };

  return (
    <Layer style={[{ position: 'absolute', left: x, top: y, width, height }, moving]}>
      <Layer style={[StyleSheet.absoluteFill, { boxShadow: LIFT }, flat]} />
      <View className="absolute inset-x-0" style={{ top: third, height: third }}>
        <Layer style={[StyleSheet.absoluteFill, { boxShadow: LIFT }, folded]} />
        <SheetPanel {...panel} part="middle" written={written} />
        <Layer style={[StyleSheet.absoluteFill, uncovering]}>{shade}</Layer>
      </View>
      <Leaf {...leaf} beat="lowerFold" face="inside" lies="below" hingeY={2 * third - 0.5}>
        <SheetPanel {...panel} part="bottom" written={written} />
      </Leaf>
      <Leaf {...leaf} beat="upperFold" face="inside" lies="above" hingeY={third + 0.5}>
        <SheetPanel {...panel} part="top" written={written} />
      </Leaf>
      <Leaf {...leaf} beat="lowerFold" face="outside" lies="above" hingeY={2 * third}>
        <SheetPanel {...back} part="tuck" />
      </Leaf>
      <Leaf {...leaf} beat="upperFold" face="outside" lies="below" hingeY={third}>
        <SheetPanel {...back} part="cover" />
        <Inscription
          text={t('ritual.forYou')}
          color={back.paper.accent}
          size={width / 14}
          middle={third * 0.26}
        />
      </Leaf>
    </Layer>
  );
}
