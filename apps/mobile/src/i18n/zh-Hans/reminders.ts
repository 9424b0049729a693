import type en from '../en/reminders';
import type { Translation } from '../translation';

export default {
  channel: '复盘日',
  words: {
    due: {
      title: '复盘日',
      body: '有 {{count}} 个决定可以复盘了。',
    },
    important: {
      title: '复盘日',
      body: '你标为重要的事正在等你。',
    },
    'follow-up': {
      title: '还在等你',
      body: '有空静下来时，复盘还在这里等你。',
    },
    missed: {
      title: '等你准备好',
      body: '还有 {{count}} 个决定等着你复盘。',
    },
    before: {
      title: '复盘日快到了',
      body: '你很快就要见到过去的自己了。',
    },
    more: {
      title: '复盘日',
      body: '有复盘到期了。请打开应用，以便安排之后的提醒。',
    },
    test: {
      title: '提醒已生效',
      body: '复盘日到来时，你会收到这样的提醒。',
    },
  },
  title: '提醒',
  denied: '通知已关闭，你可能会错过复盘日。',
  deniedInBrowser: '此网站的通知已被屏蔽，而且浏览器关闭时无法提醒你。',
  undetermined: '允许通知，才能在当天收到提醒。',
  unavailable: '这里无法使用通知。',
  failed: '部分提醒未能设置，下次打开应用时会重试。',
  browser: '浏览器关闭时无法提醒你。请保持此标签页打开，或把复盘日加入日历。',
  allow: '允许通知',
  openSettings: '打开系统设置',
  hibernation:
    'Android 会暂停数月未使用的应用，提醒也会随之停止。请为本应用关闭“暂停闲置应用的活动”，让远期的复盘日仍能提醒你。',
  next: '下一次提醒',
  at: '{{date}} {{time}}',
  nextDay: '次日 {{time}}',
  none: '暂无',
  test: '发送测试提醒',
  testSent: '测试提醒已发送。',
  testFailed: '测试提醒未能发送，请检查是否已允许通知。',
  quiet: {
    heading: '免打扰时段',
    start: '开始',
    end: '结束',
    startTitle: '免打扰开始时间',
    endTitle: '免打扰结束时间',
    note: '复盘日会在 {{time}} 提醒。落在免打扰时段内的提醒会等到时段结束。',
    off: '两个时间相同时，免打扰关闭。',
    hour: '小时',
    minute: '分钟',
  },
  extras: {
    heading: '加强提醒',
    before: '提前提醒',
    daysLabel: '提前天数',
    off: '关闭',
    daysBefore: '提前 {{count}} 天',
    followUp: '当晚再提醒',
    followUpDetail: '若尚未复盘，{{time}} 再提醒一次',
    missed: '错过后再提醒',
    missedDetail: '复盘日后第 {{first}} 天和第 {{last}} 天，{{time}} 提醒',
    beforeDetail: '{{time}} 提醒',
    boost: '重要决定再提醒一次',
    boostDetail: '非常重要的决定在 {{time}} 再提醒',
  },
} satisfies Translation<typeof en>;
