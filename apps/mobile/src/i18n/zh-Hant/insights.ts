import type en from '../en/insights';
import type { Translation } from '../translation';

export default {
  tiles: {
    decisions: '決定',
    reviews: '回顧',
    sealedLetters: '封存的信',
    openedLetters: '開啟的信',
  },
  mirrorDetail: '當時的預期與實際的結果',
  bias: '偏誤速覽',
  tooFew: '回顧 3 個決定後即可看到規律。',
  soFar: '已完成 {{part}} / {{total}}',
  counts: '{{total}} 個中有 {{part}} 個',
  nothingCounted: '尚無可統計的內容',
  reviews: '{{count}} 次回顧',
  ratings: '來自 {{count}} 次評分',
  confidence: '信心 {{value}}',
  separator: '、',
  workingHint: '顯示計算方式',
  result: '{{name}}：{{value}} · {{counts}}',
  figures: {
    onTime: {
      name: '準時回顧率',
      formula: '到期當天完成的回顧 ÷（已回顧 + 已逾期）。今天及之後到期而尚未回顧的暫不計入。',
    },
    onTimeInPeriod: {
      name: '當天完成的回顧',
      formula: '到期當天完成的回顧 ÷ 這段期間寫下的全部回顧。',
    },
    overconfidence: {
      name: '過度自信',
      formula: '信心為 4 或 5 且滿意度為 1 或 2 的回顧 ÷ 兩項都有評分的回顧。',
    },
    mismatch: {
      name: '預期落差',
      formula: '信心與滿意度相差 2 或以上（不論高低）的回顧 ÷ 兩項都有評分的回顧。',
    },
    regretEmotion: {
      name: '後悔的決定中最常見的情緒',
      formula: '在後悔程度為 4 或 5 的決定中，你做決定時最常有的情緒。每個決定只計一次，並列的全部顯示。',
    },
    satisfaction: {
      name: '平均滿意度',
      formula: '滿意度（1 至 5）總和 ÷ 有這項評分的回顧。',
    },
    regret: {
      name: '平均後悔程度',
      formula: '後悔程度（0 至 5）總和 ÷ 有這項評分的回顧。',
    },
  },
  regrets: {
    title: '後悔清單',
    rule: '當時信心為 4 或 5，回顧時後悔程度為 4 或 5。',
    empty: '這裡還是空的。當時信心為 4 或 5、回顧時後悔程度為 4 或 5 的決定會列在這裡。',
    regret: '後悔程度 {{value}}',
    all: '查看全部 {{total}} 項',
  },
  more: '深入了解',
  pages: {
    full: {
      title: '完整報告',
      detail: '依信心、標籤和情緒分類',
    },
    charts: {
      title: '圖表',
      detail: '結果的變化，以及與信心的對照',
    },
    reports: {
      title: '季度與年度報告',
      detail: '可產生分享卡片',
    },
    yearbook: {
      title: '開信年鑑',
      detail: '每一年開啟的信',
    },
  },
  pro: {
    locked: '此頁面屬於 Pro',
    lockedDetail: '概覽、偏誤速覽、後悔清單和鏡子永遠免費。',
    see: '了解 Pro',
  },
  full: {
    groupBy: '分類方式',
    confidence: '依當時的信心列出平均滿意度（滿分 5）。點一下任一列可查看全部數據。',
    tags: '依標籤列出平均滿意度（滿分 5）。點一下任一列可查看全部數據。',
    emotions: '依做決定時的情緒列出平均滿意度（滿分 5）。點一下任一列可查看全部數據。',
    none: '已回顧的決定都還沒有填寫這一項。',
  },
  charts: {
    empty: '還沒有可繪製的內容',
    unrated: '圖表根據你給出的信心和滿意度評分繪製。',
    asText: '以文字顯示',
    asChart: '以圖表顯示',
    outcomes: {
      title: '結果隨時間的變化',
      caption: '每一季的平均滿意度（滿分 5）。',
      line: '{{period}}：{{value}} / 5，來自 {{count}} 次評分。',
    },
    pairs: {
      title: '信心與滿意度對照',
      caption: '圓點中是回顧次數。有框的對角線表示兩者一致。',
      line: '信心 {{confidence}}，滿意度 {{satisfaction}}：{{count}} 次回顧。',
    },
  },
} satisfies Translation<typeof en>;
