import type en from '../en/templates';
import type { Translation } from '../translation';

export default {
  intro: '记录新决定时，可以选用模板。',
  add: '新建模板',
  builtInNote: '轻点可查看全部提问，或以它为基础新建模板。',
  picker: {
    label: '使用模板',
    none: '不用模板',
    note: '模板会在输入框旁给出提问，并提供参考选项。你写下的内容保持不变。',
  },
  editor: {
    title: '编辑模板',
    intro: '为每个输入框写一个问题。它只作为提示显示，不会存入决定。只有名称是必填的。',
    copyOf: '{{name}}（副本）',
    optionsNote: '每行一个',
    checkFields: '尚未保存，请查看标出的输入框。',
    saved: '模板已保存',
    deleted: '模板已删除',
    deleteBody: '用它记录的决定不受影响。',
    discardTitle: '不保存就离开？',
  },
  builtIn: {
    job: {
      name: '工作',
      context: '工作内容、收入和身边的人会有什么变化？',
      options: '接受这份工作|留在原处|再找找',
      rationale: '我想追求什么？又想摆脱什么？',
      expectedOutcome: '到了复盘日，周一早上的我会是什么心情？',
    },
    move: {
      name: '搬家',
      context: '那里有什么吸引我？我要放下什么？',
      options: '搬过去|留下来|先试住一个月',
      rationale: '对我最重要的是人、工作、开销，还是日常生活？',
      expectedOutcome: '到了复盘日，我平常的一天会是什么样？',
    },
    purchase: {
      name: '大额消费',
      context: '它满足什么需要？全部算下来要花多少？',
      options: '现在就买|再等等|选便宜一些的',
      rationale: '这笔钱还能用来做什么？',
      expectedOutcome: '到了复盘日，我会多久用它一次？',
    },
    relationship: {
      name: '一段关系',
      context: '我们现在是什么状态？有什么变了？',
      options: '更进一步|维持现状|退后一步',
      rationale: '我需要什么？又在害怕什么？',
      expectedOutcome: '到了复盘日，我觉得自己会有什么感受？',
    },
    health: {
      name: '健康',
      context: '我现在的状况如何？医生怎么说？',
      options: '现在就开始|再问一位医生|先观察',
      rationale: '哪些好处和风险对我最重要？',
      expectedOutcome: '到了复盘日，我能做到哪些现在做不到的事？',
    },
    startup: {
      name: '创业',
      context: '要解决谁的问题？手上的钱能撑多久？',
      options: '全职投入|先当副业|暂时不做',
      rationale: '要做成，哪些前提必须成立？我有什么证据？',
      expectedOutcome: '我会达到什么数字？低于多少就停下？',
    },
    investment: {
      name: '投资',
      context: '投多少、投多久？我能承受多大损失？',
      options: '一次投入|分批投入|不投',
      rationale: '我的逻辑是什么？出现什么情况说明我错了？',
      expectedOutcome: '我预计结果在什么范围？什么时候会卖出？',
    },
    product: {
      name: '产品方向',
      context: '用户在说什么？数据又怎么说？',
      options: '直接做|先小范围试验|保持原方向',
      rationale: '我们在押注什么？为此放弃了什么？',
      expectedOutcome: '哪个指标会变化？变化多少？',
    },
  },
} satisfies Translation<typeof en>;
