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

export default function StageHeading({ stage, heading, detail }: StageHeadingProps): ReactNode {
  const title = useArrivalFocus();

  return (
    <View className="gap-2 px-6">
      <SerifText ref={title} level={1} color={stage.ink} className="text-center text-2xl">
        {heading}
      </SerifText>
      <SerifText color={stage.faded} numberOfLines={2} className="text-center">
        {detail}
      </SerifText>
    </View>
  );
}
