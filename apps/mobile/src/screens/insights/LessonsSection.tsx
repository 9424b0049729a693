import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { InlineButton } from '@/components/form';
import { LessonQuote } from '@/components/lessons';
import { Row, Section } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import { useLessons } from '../lessons/useLessons';

const handleShowAll = (): void => router.push('/insights/lessons');

/** The latest lesson, and the way to all of them. */
export default function LessonsSection(): ReactNode {
  const { t } = useI18n();
  const lessons = useLessons();
  const [latest] = lessons;
  const title = t('learning.lessons.title');
  if (!latest) {
    return (
      <Row
        icon="bulb-outline"
        tone="notice"
        title={title}
        meta={t('learning.lessons.detail')}
        onPress={handleShowAll}
      />
    );
  }

  return (
    <Section
      title={title}
      trailing={
        <InlineButton
          label={t('learning.lessons.all', { total: lessons.length })}
          onPress={handleShowAll}
          className="-my-2 ml-auto"
        />
      }
    >
      <LessonQuote
        lesson={latest}
        lines={3}
        onPress={() => router.push(`/cycle/${latest.cycle.id}/review`)}
      />
    </Section>
  );
}
