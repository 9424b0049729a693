import type en from '../en/shell';
import type { Translation } from '../translation';

export default {
  notFound: '找不到这个页面。',
  loadFailed: {
    title: '无法读取你的日记',
    body: '没有任何内容被更改或删除。请重试，或重新启动设备。',
  },
  crashed: {
    title: '这个页面出了点问题',
    body: '你的日记和草稿都还在。',
  },
  faults: '有 {{count}} 个决定无法读取。数据原样保留，提醒也不受影响。',
  newer: '有 {{count}} 个决定由更新的版本保存，更新应用后即可查看。',
  restored: '有 {{count}} 个决定已从备用副本恢复，最近的更改可能缺失。',
  faultsRemain: '仍有 {{count}} 个决定无法读取。同步或备份可以找回。',
  unlisted: '无法读取日记的文件，这里可能缺少决定。没有任何内容被更改。',
  discard: {
    offer: '丢弃…',
    title: '丢弃 {{count}} 个无法读取的决定？',
    message: '这会清除本机上残留的内容，包括信件、照片和语音，且无法撤销。云端或备份中的副本不受影响。',
    confirm: '丢弃',
  },
  draftsUnread: '有 {{count}} 份草稿无法读取，对应的页面将从空白开始。',
  draftsNewer: '有 {{count}} 份草稿由更新的版本保存，更新应用后即可查看。',
  draftsRestored: '有 {{count}} 封尚未封存的信已从备用副本恢复，封存前请再读一遍。',
  slots: { settings: '你的设置', library: '你的标签、情绪和模板', other: '本机的部分信息' },
  slotUnread: '{{what}}无法读取，暂时使用默认值。',
  slotNewer: '{{what}}由更新的版本保存，更新应用后即可使用。',
  loading: '正在载入你的日记',
} satisfies Translation<typeof en>;
