/**
 * Apple requires a purpose string for every protected API that a library links. The calendar library links Reminders
 * and write-only access, though the app never asks for either.
 */
const purposeStrings = ({ microphone, camera, photos, savePhotos, calendar, reminders, faceId }) => ({
  NSMicrophoneUsageDescription: microphone,
  NSCameraUsageDescription: camera,
  NSPhotoLibraryUsageDescription: photos,
  NSPhotoLibraryAddUsageDescription: savePhotos,
  NSCalendarsUsageDescription: calendar,
  NSCalendarsFullAccessUsageDescription: calendar,
  NSCalendarsWriteOnlyAccessUsageDescription: calendar,
  NSRemindersUsageDescription: reminders,
  NSRemindersFullAccessUsageDescription: reminders,
  NSFaceIDUsageDescription: faceId,
});

/** The app's name on the home screen, and the reason that iOS shows in each permission prompt. */
module.exports = {
  en: {
    name: 'Decision Journal',
    purposeStrings: purposeStrings({
      microphone: 'Record a voice note for a letter to your future self.',
      camera: 'Take a photo for a letter to your future self.',
      photos: 'Add the photos that you choose to a letter.',
      savePhotos: 'Save a share card to your photos.',
      calendar: 'Keep your review days in your calendar, without titles or letters.',
      reminders: 'Review days go to your calendar only. The app never reads or changes your reminders.',
      faceId: 'Unlock your journal.',
    }),
  },
  'zh-Hans': {
    name: '决策日记',
    purposeStrings: purposeStrings({
      microphone: '用于在写给未来自己的信中录一段语音。',
      camera: '用于拍一张照片，放进写给未来自己的信里。',
      photos: '用于把你选择的照片放进信里。',
      savePhotos: '用于把分享卡片存入相册。',
      calendar: '用于把复盘日同步到日历，不含标题和信件内容。',
      reminders: '复盘日只会同步到日历，应用不会读取或更改你的提醒事项。',
      faceId: '用于解锁你的日记。',
    }),
  },
  'zh-Hant': {
    name: '決策日記',
    purposeStrings: purposeStrings({
      microphone: '用來在寫給未來自己的信中錄一段語音。',
      camera: '用來拍一張照片，放進寫給未來自己的信裡。',
      photos: '用來把你選擇的照片放進信裡。',
      savePhotos: '用來把分享卡片存入相簿。',
      calendar: '用來把回顧日同步到行事曆，不含標題和信件內容。',
      reminders: '回顧日只會同步到行事曆，App 不會讀取或更改你的提醒事項。',
      faceId: '用來解鎖你的日記。',
    }),
  },
};
