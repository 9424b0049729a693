/** What the system shows on the app's behalf: its name, and the reason beside each permission prompt. */
module.exports = {
  en: {
    name: 'Decision Journal',
    prompts: {
      NSMicrophoneUsageDescription: 'Record a voice note for a letter to your future self.',
      NSPhotoLibraryUsageDescription: 'Add the photos that you choose to a letter.',
      NSPhotoLibraryAddUsageDescription: 'Save a share card to your photos.',
      NSCalendarsUsageDescription: 'Keep your review days in your calendar, without titles or letters.',
      NSCalendarsFullAccessUsageDescription:
        'Keep your review days in your calendar, without titles or letters.',
      NSFaceIDUsageDescription: 'Unlock your journal.',
    },
  },
  'zh-Hans': {
    name: '决策日记',
    prompts: {
      NSMicrophoneUsageDescription: '用于在写给未来自己的信中录一段语音。',
      NSPhotoLibraryUsageDescription: '用于把你选择的照片放进信里。',
      NSPhotoLibraryAddUsageDescription: '用于把分享卡片存入相册。',
      NSCalendarsUsageDescription: '用于把复盘日同步到日历，不含标题和信件内容。',
      NSCalendarsFullAccessUsageDescription: '用于把复盘日同步到日历，不含标题和信件内容。',
      NSFaceIDUsageDescription: '用于解锁你的日记。',
    },
  },
  'zh-Hant': {
    name: '決策日記',
    prompts: {
      NSMicrophoneUsageDescription: '用來在寫給未來自己的信中錄一段語音。',
      NSPhotoLibraryUsageDescription: '用來把你選擇的照片放進信裡。',
      NSPhotoLibraryAddUsageDescription: '用來把分享卡片存入相簿。',
      NSCalendarsUsageDescription: '用來把回顧日同步到行事曆，不含標題和信件內容。',
      NSCalendarsFullAccessUsageDescription: '用來把回顧日同步到行事曆，不含標題和信件內容。',
      NSFaceIDUsageDescription: '用來解鎖你的日記。',
    },
  },
};
