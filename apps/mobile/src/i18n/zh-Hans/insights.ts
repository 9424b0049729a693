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
  counts: '{{part}} / {{total}}',
  nothingCounted: '暂无可统计的内容',
  reviews: '{{count}} 次复盘',
  ratings: '来自 {{count}} 次评分',
  separator: '、',
  figureHint: '查看相关的决定',
  overview: '概览',
  highConfidence: '信心 4 或 5',
  rated: '{{reviewed}}，{{rated}} 次有评分',
  tooFewRated: '评分太少，暂不计算比例',
  interimLeftOut: '标为“现在下结论还太早”的复盘不计入。',
  tooFewThen: '至少要有 {{least}} 次复盘才能看出规律，这段时间有 {{count}} 次。',
  noEmotion: '{{count}} 个后悔的决定，未记录情绪',
  parts: { counted: '计入的', rest: '其余的' },
  facts: {
    decided: '决定于{{date}}',
    due: '{{date}}到期',
    opened: '{{date}}开启',
    reviewed: '{{date}}复盘',
    unreviewed: '尚未复盘',
    confidence: '信心 {{value}}',
    remembered: '记得是 {{value}}',
    satisfaction: '满意度 {{value}}',
    regret: '后悔程度 {{value}}',
    asExpected: { yes: '如你所料', partly: '部分如你所料', no: '出乎意料' },
  },
  asExpected: {
    sure: '你有把握的 {{count}} 次里，{{part}} 次如你所料。',
    all: '{{count}} 次里，有 {{part}} 次如你所料。',
    once: {
      sure: {
        yes: '你有把握的那一次，事情如你所料。',
        partly: '你有把握的那一次，事情部分如你所料。',
        no: '你有把握的那一次，事情出乎意料。',
      },
      all: {
        yes: '目前只有一次：事情如你所料。',
        partly: '目前只有一次：事情部分如你所料。',
        no: '目前只有一次：事情出乎意料。',
      },
    },
    halves: '早期 {{earlier}}，近期 {{recent}}',
    earlier: '早期',
    recent: '近期',
  },
  figures: {
    reviews: { name: '复盘', meaning: '你写下的每一次复盘，按写下的日期排列。' },
    decisions: { name: '决定', meaning: '你的每一个决定，按决定的日期排列。' },
    openedLetters: { name: '开启的信', meaning: '你开启的每一封信，按开启的日期计入。' },
    onTime: {
      name: '按时复盘率',
      meaning: '有多少次复盘是在到期当天完成的，其余是晚了的和仍然逾期的。今天到期的，写完后才计入。',
    },
    overconfidence: {
      name: '过度自信',
      meaning:
        '在两项都有评分的复盘中，有多少次你当时很有把握（信心 4 或 5），结果却不满意（满意度 1 或 2）。',
    },
    mismatch: {
      name: '预期与结果不符',
      meaning: '在两项都有评分的复盘中，有多少次满意度与当时的信心相差 2 分或以上，不论高低。',
    },
    regretEmotion: {
      name: '后悔的决定中最常见的情绪',
      meaning:
        '那些后来让你后悔（后悔程度 4 或 5）的决定，你在做决定时最常有的情绪。每个决定只计一次，并列的全部显示。',
    },
    satisfaction: { name: '平均满意度', meaning: '你对结果有多满意，从 1 到 5。没有这项评分的复盘不计入。' },
    regret: { name: '平均后悔程度', meaning: '你有多后悔，从 0 到 5。没有这项评分的复盘不计入。' },
    asExpected: {
      name: '如你所料',
      meaning:
        '在评过信心的决定中，有多少次你认为事情如你所料。“部分”算半次。满六次后，按复盘日期对半分为早期和近期。',
    },
    judgement: { name: '决定与结果', meaning: '你认为决定是否合理，对照你对结果的满意度。' },
    memory: { name: '记忆中的信心', meaning: '你记得自己有多大把握，对照当时写下的信心。' },
  },
  regrets: {
    title: '后悔清单',
    rule: '当时信心为 4 或 5，复盘时后悔程度为 4 或 5。',
    empty: '这里还是空的。当时信心为 4 或 5、复盘时后悔程度为 4 或 5 的决定会列在这里。',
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
      title: '信件年鉴',
      detail: '每一年开启的信',
    },
  },
  pro: {
    locked: '此功能为 Pro 专享',
    lockedDetail: '概览、偏差速览、后悔清单和今昔对照始终免费。',
    see: '了解 Pro',
  },
  full: {
    groupBy: '分类方式',
    confidence: '按当时的信心列出平均满意度（满分 5）。轻点一行查看全部数据。',
    tags: '按标签列出平均满意度（满分 5）。轻点一行查看全部数据。',
    emotions: '按做决定时的情绪列出平均满意度（满分 5）。轻点一行查看全部数据。',
    none: '已复盘的决定都还没有填写这一项。',
  },
  charts: {
    empty: '还没有可绘制的内容',
    unrated: '图表根据你给出的信心和满意度评分绘制。',
    asText: '以文字显示',
    asChart: '以图表显示',
    quarter: '{{quarter}}季度',
    outcomes: {
      title: '结果随时间的变化',
      byQuarter: '每个季度的平均满意度（满分 5），括号内是评分次数。',
      byYear: '每一年的平均满意度（满分 5），括号内是评分次数。',
      line: '{{period}}：满意度 {{value}} / 5，来自 {{count}} 次评分。',
    },
    pairs: {
      title: '信心与满意度对照',
      caption: '圆点中是复盘次数。带框的对角线表示两者一致。',
      line: '信心 {{confidence}}，满意度 {{satisfaction}}：{{count}} 次复盘。',
    },
  },
} satisfies Translation<typeof en>;
