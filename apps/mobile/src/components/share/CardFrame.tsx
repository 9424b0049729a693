import type { ReactNode, Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

import CardText from './CardText';

interface CardFrameProps {
  /** What `capturePicture` takes. */
  ref: Ref<HostInstance>;
  paper: Paper;
  children: ReactNode;
}

/** Every picture that leaves the app: opaque paper with square corners, a printed border and the app's name. */
export default function CardFrame({ ref, paper, children }: CardFrameProps): ReactNode {
  const { t } = useI18n();
  return (
    <View ref={ref as never} collapsable={false} style={{ padding: 10, backgroundColor: paper.sheet }}>
      <View
        style={{
          gap: 20,
          padding: 20,
          paddingTop: 24,
          paddingBottom: 16,
          borderWidth: 1,
          borderColor: paper.line,
        }}
      >
        {children}
        <CardText kind="label" paper={paper} tone="faded" centred>
          {t('common.appName')}
        </CardText>
      </View>
    </View>
  );
}
