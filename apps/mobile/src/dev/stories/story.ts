import type { DecisionFields, ReviewFields } from '@journal/core';

export type StoryId = 'move' | 'course' | 'offer' | 'car' | 'shares' | 'week' | 'dog';

/** The words of one sample decision. Its first option is the one chosen. */
export interface Story extends Pick<DecisionFields, 'title' | 'options' | 'rationale' | 'expectedOutcome'> {
  letter?: string;
  review?: Pick<ReviewFields, 'actualOutcome' | 'lesson'>;
}

export type Stories = Record<StoryId, Story>;
