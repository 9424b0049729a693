import type en from '../en/systemCalendar';
import type { Translation } from '../translation';

export default {
  title: '日历与小组件',
  event: '复盘日',
  sync: '同步到系统日历',
  ics: '改为导出 .ics 文件',
  note: '每个复盘日会成为一条名为“复盘日”的全天日程，放在单独的日历里，不含标题和信件内容。关闭同步只会移除这些日程。',
  browser: '浏览器中无法使用日历同步和小组件，但仍可导出 .ics 文件。',
  absentHere: '这里无法使用日历同步和小组件，但仍可导出 .ics 文件。',
  turnedOff: '应用已无法访问日历，日历同步已关闭。',
  problems: {
    refused: '应用没有日历权限，同步仍处于关闭状态。请允许完全访问后再开启。',
    revoked: '应用已失去日历的完全访问权限，同步已关闭。已添加的日程不会再随日记更新。',
    failed: '未能更新日历，下次回到应用时会重试。如果你的日历账号不支持新建日历，请导出 .ics 文件。',
    'not-removed': '暂时未能移除“复盘日”日程。请确认应用可以访问日历。',
  },
} satisfies Translation<typeof en>;
