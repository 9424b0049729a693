import type en from '../en/library';
import type { Translation } from '../translation';

export default {
  yours: '自訂',
  builtIn: '內建',
  builtInNote: '內建項目會跟隨 App 語言，你寫的內容不會被翻譯。',
  room: '基本版可自訂 {{limit}} 個，Pro 不限數量。',
  add: '新增',
  name: '名稱',
  rename: '重新命名「{{name}}」',
  delete: '刪除「{{name}}」',
  deleteTitle: '刪除「{{name}}」？',
  deleteConfirm: '確認刪除',
  tag: {
    add: '新增標籤',
    rename: '重新命名標籤',
    deleteBody: '用過它的決定都會保留，只是不再顯示這個標籤。',
  },
  emotion: {
    add: '新增情緒',
    rename: '重新命名情緒',
    deleteBody: '用過它的決定和回顧都會保留，只是不再顯示這種情緒。',
  },
  refusals: {
    'name-required': '請填寫名稱。',
    'name-taken': '已經有同名的項目了。',
    'library-full': '範本的文字總量已達上限。請縮短這個範本，或刪除其他範本。',
    'item-deleted': '它已在另一部裝置上被刪除。',
  },
} satisfies Translation<typeof en>;
