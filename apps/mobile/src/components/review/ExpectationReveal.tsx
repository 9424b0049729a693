import type { CycleEntry, Label, Rating, ReviewDraft } from '@journal/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type HostInstance } from 'react-native';

import { moveFocusTo } from '@/lib/device/assistive';
import { haptic } from '@/lib/device/haptics';
import type { Paper } from '@/theme/skins';

import CycleStory from './CycleStory';
import ExpectationFace from './ExpectationFace';
import FaceDownCard from './FaceDownCard';
import TurnOver from './TurnOver';

interface ExpectationRevealProps {
  entry: CycleEntry;
  draft: ReviewDraft;
  paper: Paper;
  emotions: Label[];
  onRemember: (remembered: Rating) => void;
  onReveal: () => void;
}

/** Asks what the user remembers while the card lies face down. Only a tap on it turns it, to all that the cycle kept. */
export default function ExpectationReveal({
  entry,
  draft: { revealed, fields, basis },
  paper,
  emotions,
  onRemember,
  onReveal,
}: ExpectationRevealProps): ReactNode {
  const [beganFaceDown] = useState(!revealed);
  const heading = useRef<HostInstance>(null);

  useEffect(() => {
    if (revealed && beganFaceDown) moveFocusTo(heading.current);
  }, [revealed, beganFaceDown]);

  function handleTurn(): void {
    Keyboard.dismiss();
    haptic('light');
    onReveal();
  }

  function handleForget(): void {
    onRemember(null);
    moveFocusTo(heading.current);
  }

  if (!revealed) {
    return (
      <FaceDownCard
        paper={paper}
        asks={!fields.interim}
        remembered={fields.rememberedConfidence}
        onRemember={onRemember}
        onTurn={handleTurn}
      />
    );
  }

  return (
    <TurnOver plays={beganFaceDown}>
      <View className="overflow-hidden rounded-hero border bg-card" style={{ borderColor: paper.line }}>
        <ExpectationFace
          heading={heading}
          entry={entry}
          paper={paper}
          remembered={fields.rememberedConfidence}
          onForget={basis ? handleForget : undefined}
        />
        <CycleStory entry={entry} emotions={emotions} className="border-t border-line p-4" />
      </View>
    </TurnOver>
  );
}
