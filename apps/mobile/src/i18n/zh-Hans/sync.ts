import type en from '../en/sync';
import type { Translation } from '../translation';

export default {
  off: '在你自己的 {{service}} 中留一份',
  absent: '浏览器中无法使用',
  absentHere: '这里无法使用',
  absentNote: '你的日记只保存在这个浏览器里。云同步仅在 iPhone 和 Android 应用中提供。',
  offNote: '关闭同步不会删除任何内容，本机和云端都会保留。',
  now: '立即同步',
  last: '上次同步',
  never: '尚未同步',
  icloud: {
    name: 'iCloud',
    'signed-out': '请在系统设置中登录 iCloud，并为本应用打开 iCloud 云盘。',
    unavailable: '此版本的应用无法使用 iCloud。',
  },
  drive: {
    name: 'Google Drive',
    'signed-out': '需要 Google Drive 的访问权限。请关闭同步后重新打开，并允许访问。',
    unavailable: '这里无法使用 Google Drive，它需要 Google Play 服务。',
  },
  status: {
    running: '正在同步…',
    synced: '已与 {{service}} 同步',
    sending: '有更改等待上传到 {{service}}',
    receiving: '正在等待另一台设备上的其余内容',
    skipped: '已同步，但有文件无法读取',
    full: '{{service}} 空间已满。更改已保存在本机，腾出空间后会继续上传。',
    unreachable: '无法连接 {{service}}。更改已保存在本机，稍后会自动重试。',
    unsaved: '部分更改无法存入本机，请检查是否还有可用空间。',
    'other-account': '已暂停：这台设备换了另一个 {{service}} 账号。',
  },
  otherAccount: '请重新登录原来的账号，或把这份日记与新账号合并。封存的信也会一并上传，合并后无法撤销。',
  adoptAccount: '与此账号合并',
  damagedFiles: '已跳过 {{count}} 个损坏的云端文件。请在其他设备上打开本应用，让它们重新上传。',
  newerFiles: '已跳过 {{count}} 个来自更新版本的云端文件。更新应用后即可读取。',
  about: {
    heading: '同步方式',
    carried: '信在途中依然封存',
    carriedDetail:
      '决定、复盘、标签、情绪、模板和信都会同步，包括照片和语音。草稿、设置和应用锁只留在各自的设备上。',
    own: '用的是你自己的云',
    ownDetail: '使用手机上已有的账号，不会向我们的服务器发送任何内容。',
    apart: 'iPhone 与 Android 不互通',
    apartDetail: 'iPhone 通过 iCloud 同步，Android 手机通过 Google Drive 同步，两者互不相通。',
  },
} satisfies Translation<typeof en>;
