import { defineMessages } from '../defineMessages';
import { consoleCoupons } from './consoleCoupons';
import { consoleProfile } from './consoleProfile';
import { consoleRecords } from './consoleRecords';

export const shopConsole = defineMessages({
  en: {
    title: 'Shop console',
    yourShop: 'Your shop',
    segments: { requests: 'Requests', records: 'Records', coupons: 'Coupons', profile: 'Profile' },
    titleLabel: 'Title',
    saveChanges: 'Save changes',
    saved: 'Changes saved',
    invalidYen: 'Enter whole yen in digits, such as 12000.',
    invalidPercent: 'Enter a whole number, such as 10.',
    photos: {
      add: 'Add photos',
      cover: 'Cover',
      coverHint: 'Tap a photo to make it the cover.',
      privacyHint: 'Photos are public. Keep plates and faces out of view.',
      makeCover: 'Make photo {{number}} the cover',
      remove: 'Remove photo {{number}}',
      retry: 'Retry photo {{number}}',
      uploading: 'Uploading photo {{number}}',
      uploadFailed: "A photo couldn't be uploaded. Retry or remove it.",
      pickFailed: "Couldn't open that photo. Try again.",
    },
    records: consoleRecords.en,
    coupons: consoleCoupons.en,
    ...consoleProfile.en,
  },
  ja: {
    title: '店舗管理',
    yourShop: 'あなたのお店',
    segments: { requests: '予約', records: '作業実績', coupons: 'クーポン', profile: '店舗情報' },
    titleLabel: 'タイトル',
    saveChanges: '変更を保存する',
    saved: '変更を保存しました',
    invalidYen: '金額は12000のように数字で入力してください。',
    invalidPercent: '10のように整数で入力してください。',
    photos: {
      add: '写真を追加',
      cover: 'メイン',
      coverHint: '写真をタップするとメイン写真になります。',
      privacyHint: '写真は公開されます。ナンバーや人の顔が写らないようご注意ください。',
      makeCover: '写真{{number}}をメインにする',
      remove: '写真{{number}}を削除',
      retry: '写真{{number}}を再アップロード',
      uploading: '写真{{number}}をアップロード中',
      uploadFailed: 'アップロードできなかった写真があります。再試行するか削除してください。',
      pickFailed: '写真を開けませんでした。もう一度お試しください。',
    },
    records: consoleRecords.ja,
    coupons: consoleCoupons.ja,
    ...consoleProfile.ja,
  },
});
