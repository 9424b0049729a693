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
  counts: '{{part}} / {{total}}',
  nothingCounted: '尚無可統計的內容',
  reviews: '{{count}} 次回顧',
  ratings: '來自 {{count}} 次評分',
  separator: '、',
  figureHint: '查看相關的決定',
  overview: '概覽',
  highConfidence: '信心 4 或 5',
  rated: '{{reviewed}}，{{rated}} 次有評分',
  tooFewRated: '評分太少，暫不計算比例',
  interimLeftOut: '標為「現在下結論還太早」的回顧不計入。',
  tooFewThen: '至少要有 {{least}} 次回顧才看得出規律，這段期間有 {{count}} 次。',
  noEmotion: '{{count}} 個後悔的決定，未記錄情緒',
  parts: { counted: '計入的', rest: '其餘的' },
  facts: {
    decided: '決定於{{date}}',
    due: '{{date}}到期',
    opened: '{{date}}開啟',
    reviewed: '{{date}}回顧',
    unreviewed: '尚未回顧',
    confidence: '信心 {{value}}',
    remembered: '記得是 {{value}}',
    satisfaction: '滿意度 {{value}}',
    regret: '後悔程度 {{value}}',
    asExpected: { yes: '如你所料', partly: '部分如你所料', no: '出乎意料' },
  },
  asExpected: {
    sure: '你有把握的 {{count}} 次裡，{{part}} 次如你所料。',
    all: '{{count}} 次裡，有 {{part}} 次如你所料。',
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
    reviews: { name: '回顧', meaning: '你寫下的每一次回顧，依寫下的日期排列。' },
    decisions: { name: '決定', meaning: '你的每一個決定，依決定的日期排列。' },
    openedLetters: { name: '開啟的信', meaning: '你開啟的每一封信，依開啟的日期計入。' },
    onTime: {
      name: '準時回顧率',
      meaning: '有多少次回顧是在到期當天完成的，其餘是晚了的和仍然逾期的。今天到期的，寫完後才計入。',
    },
    overconfidence: {
      name: '過度自信',
      meaning:
        '在兩項都有評分的回顧中，有多少次你當時很有把握（信心 4 或 5），結果卻不滿意（滿意度 1 或 2）。',
    },
    mismatch: {
      name: '預期與結果不符',
      meaning: '在兩項都有評分的回顧中，有多少次滿意度與當時的信心相差 2 分以上，不論高低。',
    },
    regretEmotion: {
      name: '後悔的決定中最常見的情緒',
      meaning:
        '那些後來讓你後悔（後悔程度 4 或 5）的決定，你在做決定時最常有的情緒。每個決定只計一次，並列的全部顯示。',
    },
    satisfaction: { name: '平均滿意度', meaning: '你對結果有多滿意，從 1 到 5。沒有這項評分的回顧不計入。' },
    regret: { name: '平均後悔程度', meaning: '你有多後悔，從 0 到 5。沒有這項評分的回顧不計入。' },
    asExpected: {
      name: '如你所料',
      meaning:
        '在評過信心的決定中，有多少次你認為事情如你所料。「部分」算半次。滿六次後，依回顧日期對半分為早期和近期。',
    },
    judgement: { name: '決定與結果', meaning: '你認為決定是否合理，對照你對結果的滿意度。' },
    memory: { name: '記憶中的信心', meaning: '你記得自己有多少把握，對照當時寫下的信心。' },
  },
  regrets: {
    title: '後悔清單',
    rule: '當時信心為 4 或 5，回顧時後悔程度為 4 或 5。',
    empty: '這裡還是空的。當時信心為 4 或 5、回顧時後悔程度為 4 或 5 的決定會列在這裡。',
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
      title: '信件年鑑',
      detail: '每一年開啟的信',
    },
  },
  pro: {
    locked: '此功能為 Pro 專屬',
    lockedDetail: '概覽、偏誤速覽、後悔清單和今昔對照永遠免費。',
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
    quarter: '第{{quarter}}季',
    outcomes: {
      title: '結果隨時間的變化',
      byQuarter: '每一季的平均滿意度（滿分 5），括號內是評分次數。',
      byYear: '每一年的平均滿意度（滿分 5），括號內是評分次數。',
      line: '{{period}}：滿意度 {{value}} / 5，來自 {{count}} 次評分。',
    },
    pairs: {
      title: '信心與滿意度對照',
      caption: '圓點中是回顧次數。有框的對角線表示兩者一致。',
      line: '信心 {{confidence}}，滿意度 {{satisfaction}}：{{count}} 次回顧。',
    },
  },
} satisfies Translation<typeof en>;
