import { defineMessages } from '../../defineMessages';

export const privacy = defineMessages({
  en: {
    title: 'Privacy policy',
    intro:
      'You can browse Machipit without an account. This is what happens to your data when you use it.',
    sections: {
      storedData: {
        heading: 'What we store, and why',
        body: "To sign you in, pass on your bookings and remind you of inspections, we store your email, language, default area, settings, vehicles, bookings and notifications, and your name and phone if you give them. We also store your reviews, reports and hidden authors, and your phone's push token if you allow notifications.",
      },
      location: {
        heading: 'Your location',
        body: 'If you choose your current location, it is kept on your phone and sent with each search to find nearby shops. Our server neither stores nor logs it.',
      },
      sharing: {
        heading: 'What others see',
        body: 'A shop sees the name, phone, vehicle, plate and note on the bookings that you send to it. Your reviews are public and show your name. Your email is never shown to shops or other users, and we do not sell your data.',
      },
      providers: {
        heading: 'Other companies',
        body: "A mail provider delivers your sign-in codes, and Apple or Google delivers notifications. When you view a map, Mapbox and your phone's map service receive your IP address and the area shown.",
      },
      ads: {
        heading: 'Ads',
        body: "Ads are images from our own server. The app has no advertising or analytics trackers. Tapping an ad opens the advertiser's site, where its own policy applies.",
      },
      security: {
        heading: 'Security',
        body: 'To prevent abuse, we keep the email and IP address of each sign-in request for up to a day. A phone is signed out after 90 days without use. Location data is removed from the photos that shops upload.',
      },
      deletion: {
        heading: 'Deleting your data',
        body: 'Deleting your account under Account removes your profile, vehicles, reminders, bookings and notifications, and takes your name off your reviews. Signing out removes your account data from the phone.',
      },
      contact: {
        heading: 'Your rights',
        body: "To ask for a copy or a correction of your data, or for us to stop using it, use the support contact on Machipit's app store page.",
      },
    },
  },
  ja: {
    title: 'プライバシーポリシー',
    intro:
      'マチピットは、アカウントがなくても閲覧できます。ご利用にあたり、情報を次のとおり取り扱います。',
    sections: {
      storedData: {
        heading: '取得する情報と利用目的',
        body: 'ログイン、予約の取り次ぎ、車検のお知らせのために、メールアドレス、言語、マイエリア、設定、マイカー、予約、お知らせの履歴と、任意で入力されたお名前・電話番号を保存します。口コミ、報告、非表示にした投稿者と、通知を許可した場合は端末の通知用トークンも保存します。',
      },
      location: {
        heading: '位置情報',
        body: '現在地を選んだ場合、位置情報は端末に保存され、近くのお店をさがすために検索のたびに送信されます。サーバーでは保存も記録もしません。',
      },
      sharing: {
        heading: 'お店やほかの利用者に表示される情報',
        body: '予約したお店には、その予約のお名前、電話番号、お車、ナンバー、メモが表示されます。口コミはお名前とともに公開されます。メールアドレスがお店やほかの利用者に表示されることはなく、情報を販売することもありません。',
      },
      providers: {
        heading: '外部への送信',
        body: '確認コードはメール配信事業者を、通知はAppleまたはGoogleを通じてお届けします。地図を表示すると、IPアドレスと表示範囲がMapboxと端末の地図サービスに送信されます。',
      },
      ads: {
        heading: '広告',
        body: '広告は、運営者のサーバーから配信する画像です。広告や解析のための追跡ツールは使用していません。広告をタップして開いたサイトには、広告主のポリシーが適用されます。',
      },
      security: {
        heading: '安全管理',
        body: '不正利用を防ぐため、ログイン時のメールアドレスとIPアドレスを最長1日保存します。90日間利用のない端末は自動でログアウトします。お店が投稿した写真からは、位置情報を取り除きます。',
      },
      deletion: {
        heading: '情報の削除',
        body: '「アカウント」画面でアカウントを削除すると、プロフィール、マイカー、車検のお知らせ、予約、お知らせの履歴が削除され、口コミは匿名になります。ログアウトすると、アカウントの情報は端末から消去されます。',
      },
      contact: {
        heading: '開示等のご請求',
        body: '個人情報の開示、訂正、利用停止のご請求は、アプリストアのマチピットのページに記載のサポート窓口で受け付けます。',
      },
    },
  },
});
