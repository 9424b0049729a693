import type en from '../en/lock';
import type { Translation } from '../translation';

export default {
  title: '应用锁',
  switch: '锁定日记',
  note: '启动应用或离开一分钟后需要验证，多任务界面中也不会显示日记。',
  noteAndroid: '启动应用或离开一分钟后需要验证。多任务界面中不会显示日记，因此也无法截屏。',
  browser: '浏览器中无法使用应用锁，请在手机应用中使用。',
  lapsed: 'Pro 已到期，应用锁仍保持开启。关闭后，需要 Pro 才能再次开启。',
  locked: {
    title: '日记已锁定',
    body: '请使用面容、指纹或设备密码。',
    action: '解锁',
  },
  noPasscode: {
    title: '这部手机没有设置密码',
    body: '应用锁需要设备密码，因此将会关闭。为手机设置密码后，可以再次开启。',
    action: '打开日记',
  },
  problems: {
    failed: '手机未能确认你的身份，请重试。',
    'no-passcode': '请先在手机的设置中设定密码。',
  },
  reasons: {
    unlock: '解锁你的日记',
    turnOn: '开启应用锁',
    turnOff: '关闭应用锁',
  },
  offer: {
    title: '重新锁定日记？',
    body: '你之前开启了应用锁，但它不会随备份迁移，在这部手机上尚未开启。',
    action: '设置应用锁',
  },
} satisfies Translation<typeof en>;
