// Words that the title of almost any decision might hold, so that sharing one says nothing about the subject.

export const COMMON_ENGLISH = `
  a about after again against all an and another any anyway are as at away back be before between but by can
  do down early finally for from full he her here him his how i if in instead into is it its just last later
  less me more much my myself next no not now of off on once one only or other our out over own part per she
  should so some soon than that the their them then there these they this three through to together too two
  until up us very vs we what when where whether which while who why will with without yes yet you your
  accept add ask become begin bring buy cancel change choose close continue cut decide decision drop end find
  finish get give go going have help join keep learn leave let look make need offer open pay pick plan put
  quit raise replace run say see sell send set sign spend start stay stop switch take tell think try turn use
  wait want
  bad best better big cheap first five four good half high little long low new old second short small ten third
  autumn daily day evening month monthly morning spring summer time today week weekend weekly winter year
  thing way people friend family team room company project launch
`
  .trim()
  .split(/\s+/);

/** In Simplified characters. The longer come first, so that they are matched first. */
export const COMMON_CHINESE = `
  要不要 该不该 第一次 下个月
  是否 应该 决定 选择 考虑 打算 计划 开始 继续 停止 结束 放弃 接受 拒绝 尝试 申请 参加 加入 离开 购买 改成 换成 重新 提前
  还是 或者 以及 因为 为了 关于 一起 自己 我们 他们 这个 那个 一下 一些 现在 今年 明年 今天 半年 每天 每周 每月 时间 暂时
  正式 最后 第一 第二 朋友 家人 问题 事情 东西 家里 团队 公司 项目
  的 了 和 与 跟 把 给 在 去 到 从 向 为 是 不 要 再 又 也 都 就 还 吗 呢 我 你 他 她 这 那 买 卖 换 做 办 找 掉 一 两 几 个
`
  .trim()
  .split(/\s+/);

/** They say how many after a number, as in 一辆车, and are parts of words elsewhere. */
export const CHINESE_MEASURES = '个只套辆台间家份次位名张部场年月周天万';
