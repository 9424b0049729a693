import type en from '../en/library';
import type { Translation } from '../translation';

export default {
  yours: '自定义',
  builtIn: '内置',
  builtInNote: '内置项会跟随应用语言，你写的内容不会被翻译。',
  room: '基础版可自定义 {{limit}} 个，Pro 不限数量。',
  add: '添加',
  name: '名称',
  rename: '重命名“{{name}}”',
  delete: '删除“{{name}}”',
  deleteTitle: '删除“{{name}}”？',
  deleteConfirm: '确认删除',
  tag: {
    add: '添加标签',
    rename: '重命名标签',
    deleteBody: '用过它的决定都会保留，只是不再显示这个标签。',
  },
  emotion: {
    add: '添加情绪',
    rename: '重命名情绪',
    deleteBody: '用过它的决定和复盘都会保留，只是不再显示这种情绪。',
  },
  refusals: {
    'name-required': '请填写名称。',
    'name-taken': '已经有同名的了。',
    'library-full': '模板的文字总量已达上限。请缩短这个模板，或删除其他模板。',
    'item-deleted': '它已在另一台设备上被删除。',
  },
} satisfies Translation<typeof en>;
