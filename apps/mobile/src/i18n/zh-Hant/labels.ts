import type en from '../en/labels';
import type { Translation } from '../translation';

export default {
  tags: {
    career: '事業',
    home: '居住',
    money: '財務',
    relationship: '感情',
    health: '健康',
    learning: '學習',
    startup: '創業',
    product: '產品',
  },
  emotions: {
    calm: '平靜',
    excited: '興奮',
    hopeful: '期待',
    relieved: '釋然',
    proud: '自豪',
    torn: '糾結',
    anxious: '焦慮',
    pressured: '有壓力',
    sad: '難過',
    disappointed: '失望',
  },
} satisfies Translation<typeof en>;
