import type en from '../en/privacy';
import type { Translation } from '../translation';

export default {
  title: '隐私',
  headline: '你的日记只属于你',
  summary: '决策日记没有账号、服务器、广告或数据分析。你在应用里写下、录下或做过的任何事，开发者都不会收到。',
  sections: {
    device: {
      heading: '在你的设备上',
      text: '你的决定、随记、信件、照片和语音都保存在应用的私有存储中。照片在保存前会去掉位置信息。',
    },
    outside: {
      heading: '提醒、小组件与日历',
      text: '只显示日期和数量，绝不显示标题或信件。提醒在你的设备上安排。',
    },
    sync: {
      heading: '云同步',
      text: '同步默认关闭。开启后，日记（包括封存的信）会复制到你自己的 iCloud 或 Google Drive 的隐藏文件夹，适用 Apple 或 Google 的条款。应用看不到那里的其他内容。',
    },
    backups: {
      heading: '备份与导出',
      text: '手机自带的备份可能包含日记。备份文件、导出文件和分享卡片只会去往你发送的地方。备份文件包含封存的信，任何人拿到文件都能用本应用恢复。',
    },
    permissions: {
      heading: '权限',
      text: '麦克风、相机和照片只用于你放进信里的内容，以及保存卡片。日历权限只用于同步复盘日。面容和指纹由系统验证，应用无法获取。',
    },
    purchases: {
      heading: '购买',
      text: '付款由 Apple 或 Google 处理。应用只知道你是否拥有 Pro，以及何时到期。',
    },
    deleting: {
      heading: '删除',
      text: '删除一个决定，会清除它在本机的文字和媒体；开启同步时，云端的也会清除。卸载应用会清除本机的日记。云端存储和备份里的副本会保留，直到你在那里删除。',
    },
    limits: {
      heading: '封存不是加密',
      text: '封存是你对自己的约定，而不是加密。更改设备日期就能开启信件；应用锁保护的是界面，而不是文件。',
    },
    contact: {
      heading: '如有疑问',
      text: '请写信到应用商店页面上的支持地址。',
    },
  },
} satisfies Translation<typeof en>;
