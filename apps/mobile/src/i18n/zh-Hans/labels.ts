import type en from '../en/labels';
import type { Translation } from '../translation';

export default {
  tags: {
    career: '事业',
    home: '居住',
    money: '财务',
    relationship: '感情',
    health: '健康',
    learning: '学习',
    startup: '创业',
    product: '产品',
  },
  emotions: {
    calm: '平静',
    excited: '兴奋',
    hopeful: '期待',
    relieved: '释然',
    proud: '自豪',
    torn: '纠结',
    anxious: '焦虑',
    pressured: '有压力',
    sad: '难过',
    disappointed: '失望',
  },
} satisfies Translation<typeof en>;
