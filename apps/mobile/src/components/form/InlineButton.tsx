import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

interface InlineButtonProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  icon?: IconName;
  label: string;
  /** Marks it as something that Basic does not have. */
  pro?: boolean;
}

/** A lesser action that lines up with the text around it. */
export default function InlineButton({
  icon,
  label,
  pro = false,
  className,
  ...props
}: InlineButtonProps): ReactNode {
  const { t } = useI18n();
  // The mark is outside the button, so that the button has the same name on both plans.
  return (
    <View className={cn('max-w-full flex-row items-center gap-2', className)}>
      <Touchable
        aria-label={label}
        accessibilityHint={pro ? t('common.pro') : undefined}
        {...props}
        className="min-h-11 min-w-11 shrink flex-row items-center gap-1.5 py-2"
      >
        {icon && <Icon name={icon} size={16} color="action" />}
        <Text variant="label" className="shrink font-medium text-action">
          {label}
        </Text>
      </Touchable>
      {pro && <Badge tone="notice" label={t('common.pro')} />}
    </View>
  );
}
