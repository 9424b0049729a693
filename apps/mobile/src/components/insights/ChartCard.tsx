import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface ChartCardProps {
  title: string;
  caption: string;
  /** All that the chart shows, in words. With none there is nothing to draw. */
  lines: string[];
  children: ReactNode;
}

export default function ChartCard({ title, caption, lines, children }: ChartCardProps): ReactNode {
  const { t } = useI18n();
  const [asText, setAsText] = useState(false);
  const action = t(asText ? 'insights.charts.asChart' : 'insights.charts.asText');

  return (
    <Card>
      <View>
        <Text variant="strong" level={2}>
          {title}
        </Text>
        <Text variant="meta">{lines.length > 0 ? caption : t('insights.charts.unrated')}</Text>
      </View>
      {lines.length > 0 && (
        <>
          {asText ? (
            <View className="gap-1">
              {lines.map((line) => (
                <Text key={line} variant="meta" className="text-ink">
                  {line}
                </Text>
              ))}
            </View>
          ) : (
            <View accessible role="img" aria-label={lines.join(' ')}>
              {children}
            </View>
          )}
          <Button
            variant="quiet"
            size="small"
            icon={asText ? 'bar-chart-outline' : 'list-outline'}
            label={action}
            aria-label={`${action}: ${title}`}
            onPress={() => setAsText(!asText)}
            className="-mx-3 -my-2 max-w-full self-start"
          />
        </>
      )}
    </Card>
  );
}
