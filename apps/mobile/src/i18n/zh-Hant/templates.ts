import type en from '../en/templates';
import type { Translation } from '../translation';

export default {
  intro: '記錄新決定時，可以選用範本。',
  add: '新增範本',
  builtInNote: '點一下可查看全部提問，或以它為基礎新增範本。',
  picker: {
    label: '使用範本',
    none: '不用範本',
    note: '範本會在欄位旁提問，並提供參考選項。你寫下的內容保持不變。',
  },
  editor: {
    title: '編輯範本',
    intro: '為每個欄位寫一個問題。它只作為提示顯示，不會存入決定。只有名稱是必填的。',
    copyOf: '{{name}}（副本）',
    optionsNote: '每行一個',
    checkFields: '尚未儲存，請查看標示的欄位。',
    saved: '範本已儲存',
    deleted: '範本已刪除',
    deleteBody: '用它記錄的決定不受影響。',
    discardTitle: '不儲存就離開？',
  },
  builtIn: {
    job: {
      name: '工作',
      context: '工作內容、收入和身邊的人會有什麼變化？',
      options: '接受這份工作|留在原處|再找找',
      rationale: '我想追求什麼？又想擺脫什麼？',
      expectedOutcome: '到了回顧日，週一早上的我會是什麼心情？',
    },
    move: {
      name: '搬家',
      context: '那裡有什麼吸引我？我要放下什麼？',
      options: '搬過去|留下來|先試住一個月',
      rationale: '對我最重要的是人、工作、開銷，還是日常生活？',
      expectedOutcome: '到了回顧日，我平常的一天會是什麼樣子？',
    },
    purchase: {
      name: '大筆消費',
      context: '它滿足什麼需要？全部算下來要花多少？',
      options: '現在就買|再等等|選便宜一點的',
      rationale: '這筆錢還能用來做什麼？',
      expectedOutcome: '到了回顧日，我會多久用它一次？',
    },
    relationship: {
      name: '一段關係',
      context: '我們現在是什麼狀態？有什麼變了？',
      options: '更進一步|維持現狀|退後一步',
      rationale: '我需要什麼？又在害怕什麼？',
      expectedOutcome: '到了回顧日，我覺得自己會有什麼感受？',
    },
    health: {
      name: '健康',
      context: '我現在的狀況如何？醫師怎麼說？',
      options: '現在就開始|再問一位醫師|先觀察',
      rationale: '哪些好處和風險對我最重要？',
      expectedOutcome: '到了回顧日，我能做到哪些現在做不到的事？',
    },
    startup: {
      name: '創業',
      context: '要解決誰的問題？手上的錢能撐多久？',
      options: '全職投入|先當副業|暫時不做',
      rationale: '要做成，哪些前提必須成立？我有什麼證據？',
      expectedOutcome: '我會達到什麼數字？低於多少就停下？',
    },
    investment: {
      name: '投資',
      context: '投多少、投多久？我能承受多大損失？',
      options: '一次投入|分批投入|不投',
      rationale: '我的邏輯是什麼？出現什麼情況代表我錯了？',
      expectedOutcome: '我預期結果在什麼範圍？什麼時候會賣出？',
    },
    product: {
      name: '產品方向',
      context: '使用者在說什麼？數據又怎麼說？',
      options: '直接做|先小規模試驗|維持原方向',
      rationale: '我們在押注什麼？為此放棄了什麼？',
      expectedOutcome: '哪個指標會變化？變化多少？',
    },
  },
} satisfies Translation<typeof en>;
