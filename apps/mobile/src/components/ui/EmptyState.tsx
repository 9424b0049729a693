import type { ReactNode } from 'react';
import { View } from 'react-native';

import Button, { type Action } from './Button';
import type { IconName } from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  detail?: string;
  action?: Action;
}

export default function EmptyState({ icon, message, detail, action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-4 px-6 py-12">
      <IconDisc icon={icon} size="hero" />
      <View className="max-w-full gap-1">
        <Text variant="subheading" className="text-center">
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="meta" className="text-center">
            {detail}
          </Text>
        )}
      </View>
      {action && <Button {...action} className="max-w-full" />}
    </View>
  );
}
