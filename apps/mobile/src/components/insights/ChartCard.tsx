import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, Text, Touchable, type Action } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { useI18n } from '@/i18n/useI18n';

interface ChartCardProps {
  title: string;
  caption: string;
  /** Each bar or disc in words, leading to its decisions. With none there is nothing to draw. */
  marks: Action[];
  children: ReactNode;
}

export default function ChartCard({ title, caption, marks, children }: ChartCardProps): ReactNode {
  const { t } = useI18n();
  // A chart's labels cannot grow with the text.
  const [asText, setAsText] = useState(useLargeText());
  const action = t(asText ? 'insights.charts.asChart' : 'insights.charts.asText');
  const text = (
    <View>
      {marks.map(({ label, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          className="min-h-11 justify-center border-b border-line py-1"
        >
          <Text variant="meta" className="text-ink">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <Card>
      <View>
        <Text variant="strong" level={2}>
          {title}
        </Text>
        {marks.length === 0 && <Text variant="meta">{t('insights.charts.unrated')}</Text>}
        {marks.length > 0 && !asText && <Text variant="meta">{caption}</Text>}
      </View>
      {marks.length > 0 && (
        <>
          {asText ? text : children}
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
