/** Each widget's name and description in the system's widget picker. */
module.exports = {
  en: {
    ReviewCountdown: ['Countdown', 'Letters that are ready, or the days until your next review.'],
    NextReviewDay: ['Next review day', 'The date of your next review.'],
    ReviewWeek: ['Next 7 days', 'The review days in the week ahead.'],
  },
  'zh-Hans': {
    ReviewCountdown: ['倒计时', '可以开启的信，或距离下次复盘的天数。'],
    NextReviewDay: ['下一个复盘日', '下一次复盘的日期。'],
    ReviewWeek: ['未来 7 天', '未来一周里的复盘日。'],
  },
  'zh-Hant': {
    ReviewCountdown: ['倒數', '可以開啟的信，或距離下次回顧的天數。'],
    NextReviewDay: ['下一個回顧日', '下一次回顧的日期。'],
    ReviewWeek: ['未來 7 天', '未來一週裡的回顧日。'],
  },
};
