import type en from '../en/voice';
import type { Translation } from '../translation';

export default {
  hold: '按住录音',
  withoutHolding: '轻点两下开始，再轻点两下结束。',
  stop: '结束录音',
  discard: '放弃录音',
  invitation: '亲口说给未来的自己',
  how: '按住麦克风，最长 {{length}}',
  again: '重新录音',
  replaces: '新录音会替换这一段',
  slideToCancel: '‹ 左滑取消',
  upTo: '最长 {{length}}',
  secondsLeft: '还剩 {{count}} 秒',
  recorded: '已录制 {{count}} 秒',
  cancelled: '已放弃录音',
  allowed: '麦克风已就绪，再次按住即可录音。',
  refused: '本应用没有麦克风权限。请在设备的设置中允许后再录音。',
  failed: '无法录音。请确认麦克风没有被通话或其他应用占用，然后重试。',
  play: '播放',
  pause: '暂停',
  position: '语音进度',
  positionOf: '{{position}}，共 {{length}}',
  missing: '这台设备上找不到这段语音。',
  unplayable: '这段语音无法播放。',
} satisfies Translation<typeof en>;
