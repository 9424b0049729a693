import type { Language } from '@journal/core';

// Not in the catalogues, which ship in releases.

const en = {
  heading: 'Development build only',
  enter: 'Load the sample journal',
  apart: 'It has a letter ready to open, and a date that you can move. Your own journal is kept apart.',
  inside: 'This is the sample. It sends no reminders, and what you write here is gone when you leave.',
  date: 'Date in the sample',
  nextDue: 'Next review day',
  forward: 'One day forward',
  backward: 'One day back',
  leave: 'Back to my journal',
};

export const SECTION_WORDS: Record<Language, typeof en> = {
  en,
  'zh-Hans': {
    heading: '仅限开发版',
    enter: '载入示例日记',
    apart: '示例里有一封待开启的信，日期也可以调整。你自己的日记不受影响。',
    inside: '当前是示例日记。它不会发送提醒，离开后在这里写下的内容不会保留。',
    date: '示例中的日期',
    nextDue: '下一个复盘日',
    forward: '前进一天',
    backward: '后退一天',
    leave: '回到我的日记',
  },
  'zh-Hant': {
    heading: '僅限開發版',
    enter: '載入範例日記',
    apart: '範例裡有一封待開啟的信，日期也可以調整。你自己的日記不受影響。',
    inside: '目前是範例日記。它不會傳送提醒，離開後在這裡寫下的內容不會保留。',
    date: '範例中的日期',
    nextDue: '下一個回顧日',
    forward: '前進一天',
    backward: '後退一天',
    leave: '回到我的日記',
  },
};
