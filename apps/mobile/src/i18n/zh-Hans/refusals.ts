import type en from '../en/refusals';
import type { Translation } from '../translation';

export default {
  'title-required': '请给这个决定起个标题。',
  'outcome-required': '请写下实际发生了什么，几个字也好。',
  'too-long': '这里最多可写 {{limit}} 个字，请缩短后再保存。',
  'too-many-options': '一个决定最多可有 {{limit}} 个选项。',
  'bad-rating': '请从量表中选择一个评分。',
  'record-too-large': '这个决定的文字将超过 1 MB，请缩短部分内容后再保存。',
  'decision-cap': '基础版可保存 {{limit}} 个决定，Pro 没有上限。',
  'needs-pro': '这是 Pro 功能。',
  'bad-cycle-length': '请输入 1 到 {{limit}} 之间的整数天数。',
  'cycle-fixed': '这个复盘日已不能更改。',
  'due-not-ahead': '复盘日必须在今天之后。',
  'letter-empty': '请先写几句话，或添加照片、录音。',
  'letter-too-long': '一封信最多 {{limit}} 个字。草稿已完整保留，缩短后即可封存。',
  'too-many-photos': '一封信最多可放 {{count}} 张照片。',
  'voice-too-long': '录音最长 {{limit}} 秒，请重录一段较短的再封存。',
  'voice-too-short': '录音太短了，请至少说一秒。',
  'already-sealed': '这封信已封存，不能再更改。',
  'too-late-to-seal': '复盘日已到，不能再封存信件。',
  'media-missing': '有照片或录音已不在存储中。请移除或重新添加后再封存。',
  'no-letter': '这次复盘没有信。',
  'not-due': '{{date}}开启',
  'letter-first': '请先开启你的信。',
  'not-found': '这个决定已不在你的日记中。',
  'storage-failed': '保存失败，设备空间可能不足。内容没有丢失，请腾出空间后重试。',
} satisfies Translation<typeof en>;
