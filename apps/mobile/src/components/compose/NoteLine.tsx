import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Icon, Text, type Action, type IconName } from '@/components/ui';

interface NoteLineProps {
  icon: IconName;
  message: string;
  action?: Action;
}

/** A quiet line about the photos or the voice note, with the way to take a change back. */
export default function NoteLine({ icon, message, action }: NoteLineProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 pl-5.5 pr-2">
      <View className="min-w-32 flex-1 flex-row items-center gap-2 py-1">
        <Icon name={icon} size={16} color="muted" />
        <Text variant="meta" className="flex-1 tabular-nums">
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="quiet" size="small" className="-my-1 max-w-full" />}
    </View>
  );
}
