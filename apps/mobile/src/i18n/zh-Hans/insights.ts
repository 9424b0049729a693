import type en from '../en/insights';
import type { Translation } from '../translation';

export default {
  tiles: {
    decisions: '决定',
    reviews: '复盘',
    sealedLetters: '封存的信',
    openedLetters: '开启的信',
  },
  mirrorDetail: '当时的预期与实际的结果',
  bias: '偏差速览',
  tooFew: '复盘 3 个决定后即可看到规律。',
  soFar: '已完成 {{part}} / {{total}}',
  counts: '{{total}} 个中有 {{part}} 个',
  nothingCounted: '暂无可统计的内容',
  reviews: '{{count}} 次复盘',
  ratings: '来自 {{count}} 次评分',
  confidence: '信心 {{value}}',
  separator: '、',
  workingHint: '显示计算方法',
  result: '{{name}}：{{value}} · {{counts}}',
  figures: {
    onTime: {
      name: '按时复盘率',
      formula: '到期当天完成的复盘 ÷（已复盘 + 已逾期）。今天及以后到期而尚未复盘的暂不计入。',
    },
    onTimeInPeriod: {
      name: '当天完成的复盘',
      formula: '到期当天完成的复盘 ÷ 这段时间写下的全部复盘。',
    },
    overconfidence: {
      name: '过度自信',
      formula: '信心为 4 或 5 且满意度为 1 或 2 的复盘 ÷ 两项都有评分的复盘。',
    },
    mismatch: {
      name: '预期落差',
      formula: '信心与满意度相差 2 或以上（不论高低）的复盘 ÷ 两项都有评分的复盘。',
    },
    regretEmotion: {
      name: '后悔的决定中最常见的情绪',
      formula: '在后悔程度为 4 或 5 的决定中，你做决定时最常有的情绪。每个决定只计一次，并列的全部显示。',
    },
    satisfaction: {
      name: '平均满意度',
      formula: '满意度（1 至 5）之和 ÷ 有这项评分的复盘。',
    },
    regret: {
      name: '平均后悔程度',
      formula: '后悔程度（0 至 5）之和 ÷ 有这项评分的复盘。',
    },
  },
  regrets: {
    title: '后悔清单',
    rule: '当时信心为 4 或 5，复盘时后悔程度为 4 或 5。',
    empty: '这里还是空的。当时信心为 4 或 5、复盘时后悔程度为 4 或 5 的决定会列在这里。',
    regret: '后悔程度 {{value}}',
    all: '查看全部 {{total}} 项',
  },
  more: '深入了解',
  pages: {
    full: {
      title: '完整报告',
      detail: '按信心、标签和情绪分类',
    },
    charts: {
      title: '图表',
      detail: '结果的变化，以及与信心的对照',
    },
    reports: {
      title: '季度与年度报告',
      detail: '可生成分享卡片',
    },
    yearbook: {
      title: '开信年鉴',
      detail: '每一年开启的信',
    },
  },
  pro: {
    locked: '此页面属于 Pro',
    lockedDetail: '概览、偏差速览、后悔清单和镜子始终免费。',
    see: '了解 Pro',
  },
  full: {
    groupBy: '分类方式',
    confidence: '按当时的信心列出平均满意度（满分 5）。点按一行查看全部数据。',
    tags: '按标签列出平均满意度（满分 5）。点按一行查看全部数据。',
    emotions: '按做决定时的情绪列出平均满意度（满分 5）。点按一行查看全部数据。',
    none: '已复盘的决定都还没有填写这一项。',
  },
  charts: {
    empty: '还没有可绘制的内容',
    unrated: '图表根据你给出的信心和满意度评分绘制。',
    asText: '以文字显示',
    asChart: '以图表显示',
    outcomes: {
      title: '结果随时间的变化',
      caption: '每个季度的平均满意度（满分 5）。',
      line: '{{period}}：{{value}} / 5，来自 {{count}} 次评分。',
    },
    pairs: {
      title: '信心与满意度对照',
      caption: '圆点中是复盘次数。带框的对角线表示两者一致。',
      line: '信心 {{confidence}}，满意度 {{satisfaction}}：{{count}} 次复盘。',
    },
  },
} satisfies Translation<typeof en>;
