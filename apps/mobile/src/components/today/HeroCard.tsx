import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useShortScreen } from '@/hooks/useShortScreen';

interface HeroCardProps {
  picture: ReactNode;
  line: string;
  detail: string;
  children?: ReactNode;
}

export default function HeroCard({ picture, line, detail, children }: HeroCardProps): ReactNode {
  const roomy = !useShortScreen();
  return (
    <View className="items-center gap-4 overflow-hidden rounded-hero border border-line bg-card px-5 pb-5 pt-6">
      {roomy && picture}
      <View className="max-w-full gap-1">
        <Text variant="heading" className="text-center">
          {line}
        </Text>
        <Text variant="meta" className="text-center">
          {detail}
        </Text>
      </View>
      {children ? <View className="w-full gap-1">{children}</View> : null}
    </View>
  );
}
