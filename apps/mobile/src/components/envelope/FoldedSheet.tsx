import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useWords } from '@/i18n/useWords';
import type { Paper } from '@/theme/skins';

import { sheetPose, through, type Marks } from './choreography';
import Inscription from './Inscription';
import Leaf from './Leaf';
import SheetPanel, { SHADE } from './SheetPanel';

interface FoldedSheetProps {
  paper: Paper;
  marks: Marks;
  progress: SharedValue<number>;
  /** Draws lines that stand for handwriting. */
  written: boolean;
}

const LIFT = '0 2px 10px rgba(24, 12, 2, 0.3)';

/** A sheet folded in three, as a letter is. */
export default function FoldedSheet({ paper, marks, progress, written }: FoldedSheetProps): ReactNode {
  const { t } = useWords();
  const { x, y, width, height } = marks.sheet;
  const third = height / 3;
  const moving = useAnimatedStyle(() => {
    const pose = sheetPose(progress.get(), marks);
    return { transform: [{ translateY: pose.y }, { rotate: `${pose.tilt}deg` }, { scale: pose.scale }] };
  });
  const uncovering = useAnimatedStyle(() => ({ opacity: 0.2 * (1 - through(progress.get(), [0.78, 0.98])) }));
  const folded = useAnimatedStyle(() => ({ opacity: 1 - through(progress.get(), [0.76, 0.92]) }));
  const flat = useAnimatedStyle(() => ({ opacity: 0.6 * through(progress.get(), [0.97, 1]) }));

  const panel = { paper, width, height: third };
  const shade = <View className="flex-1" style={{ backgroundColor: SHADE }} />;
  const leaf = { progress, length: third, shade };

  return (
    <Animated.View style={[{ position: 'absolute', left: x, top: y, width, height }, moving]}>
      <Animated.View style={[StyleSheet.absoluteFill, { boxShadow: LIFT }, flat]} />
      <View className="absolute inset-x-0" style={{ top: third, height: third }}>
        <Animated.View style={[StyleSheet.absoluteFill, { boxShadow: LIFT }, folded]} />
        <SheetPanel {...panel} part="middle" written={written} />
        <Animated.View style={[StyleSheet.absoluteFill, uncovering]}>{shade}</Animated.View>
      </View>
      <Leaf {...leaf} beat="lowerFold" face="inside" lies="below" hingeY={2 * third - 0.5}>
        <SheetPanel {...panel} part="bottom" written={written} />
      </Leaf>
      <Leaf {...leaf} beat="upperFold" face="inside" lies="above" hingeY={third + 0.5}>
        <SheetPanel {...panel} part="top" written={written} />
      </Leaf>
      <Leaf {...leaf} beat="lowerFold" face="outside" lies="above" hingeY={2 * third}>
        <SheetPanel {...panel} part="tuck" />
      </Leaf>
      <Leaf {...leaf} beat="upperFold" face="outside" lies="below" hingeY={third}>
        <SheetPanel {...panel} part="cover" />
        <Inscription text={t('ritual.forYou')} color={paper.accent} size={width / 14} middle={third * 0.26} />
      </Leaf>
    </Animated.View>
  );
}
