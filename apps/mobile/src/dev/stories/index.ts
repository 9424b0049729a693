import type { Language } from '@journal/core';

import en from './en';
import type { Stories } from './story';
import zhHans from './zh-Hans';
import zhHant from './zh-Hant';

export type { Story, StoryId } from './story';

export const STORIES: Record<Language, Stories> = { en, 'zh-Hans': zhHans, 'zh-Hant': zhHant };
