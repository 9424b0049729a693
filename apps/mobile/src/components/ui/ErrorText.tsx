import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { announce } from '@/lib/device/assistive';

import Icon from './Icon';
import Text from './Text';

interface ErrorTextProps {
  message?: string | null;
}

/** A problem beside the thing that it is about, read out when it appears. */
export default function ErrorText({ message }: ErrorTextProps): ReactNode {
  useEffect(() => {
    // Only a browser reads an alert by itself.
    if (message && Platform.OS !== 'web') announce(message);
  }, [message]);
  if (!message) return null;

  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={16} color="accent" />
      </View>
      <Text variant="meta" className="flex-1 text-accent">
        {message}
      </Text>
    </View>
  );
}
