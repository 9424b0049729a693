import type { ReactNode } from 'react';
import { View } from 'react-native';

import SerifText from '@/components/letter/SerifText';
import { useArrivalFocus } from '@/components/ui';
import type { Stage } from '@/theme/skins';

interface StageHeadingProps {
  stage: Stage;
  heading: string;
  detail: string;
}

/** The stage does not scroll, so these large words grow less than the rest, and leave room for its buttons. */
export default function StageHeading({ stage, heading, detail }: StageHeadingProps): ReactNode {
  const title = useArrivalFocus();

  return (
    <View className="gap-2 px-6">
      <SerifText
        ref={title}
        level={1}
        color={stage.ink}
        maxFontSizeMultiplier={1.25}
        className="text-center text-2xl"
      >
        {heading}
      </SerifText>
      <SerifText
        color={stage.faded}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        className="text-center web:text-[min(1rem,24px)]"
      >
        {detail}
      </SerifText>
    </View>
  );
}
