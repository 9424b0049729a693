import type en from '../en/voice';
import type { Translation } from '../translation';

export default {
  hold: '按住錄音',
  withoutHolding: '點兩下開始，再點兩下結束。',
  stop: '結束錄音',
  discard: '捨棄錄音',
  invitation: '親口說給未來的自己',
  how: '按住麥克風，最長 {{length}}',
  again: '重新錄音',
  replaces: '新錄音會取代這一段',
  slideToCancel: '‹ 左滑取消',
  upTo: '最長 {{length}}',
  secondsLeft: '還剩 {{count}} 秒',
  recorded: '已錄製 {{count}} 秒',
  cancelled: '已捨棄錄音',
  allowed: '麥克風已就緒，再次按住即可錄音。',
  refused: '這個 App 沒有麥克風權限。請在裝置的設定中允許後再錄音。',
  failed: '無法錄音。請確認麥克風沒有被通話或其他 App 佔用，然後再試一次。',
  play: '播放',
  pause: '暫停',
  position: '語音進度',
  positionOf: '{{position}}，共 {{length}}',
  missing: '這部裝置上找不到這段語音。',
  unplayable: '這段語音無法播放。',
} satisfies Translation<typeof en>;
