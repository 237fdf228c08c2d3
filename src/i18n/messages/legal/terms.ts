import { defineMessages } from '../../defineMessages';

export const terms = defineMessages({
  en: {
    title: 'Terms of use',
    intro: 'These terms apply to everyone who uses Machipit.',
    sections: {
      service: {
        heading: '1. The service',
        body: 'Machipit helps you find car repair shops in Japan, compare their work and coupons, and send booking requests. It is free to use and shows advertising.',
      },
      account: {
        heading: '2. Your account',
        body: 'You sign in with a code sent to your email. Keep the code and your mailbox to yourself. You can delete your account at any time under Account.',
      },
      bookings: {
        heading: '3. Bookings',
        body: 'A request becomes a booking when the shop confirms it. Your contract for the work is with the shop, and you pay the shop directly. You can cancel in the app until 24 hours before the confirmed time. After that, call the shop.',
      },
      prices: {
        heading: '4. Prices and coupons',
        body: 'Shops post their own work records and coupons. Prices include tax and describe past work, so they are not quotes. Statutory inspection fees are extra. Each coupon is subject to its own terms and dates.',
      },
      reminders: {
        heading: '5. Reminders',
        body: 'Reminders follow the due date that you enter, and a notification can be late or fail to arrive. Having your vehicle inspected in time remains your responsibility.',
      },
      content: {
        heading: '6. What you post',
        body: 'You keep the rights to your reviews, work records and photos, and allow us to show them in Machipit free of charge. Reviews stay, without your name, after you delete your account.',
      },
      conduct: {
        heading: '7. What is not allowed',
        body: "Do not post anything false, abusive, obscene or unlawful, or anything that violates another person's privacy or rights. Do not send requests that you do not mean to keep, or disrupt the service. We may remove such content and end your use of Machipit. You can report a review or an ad, and hide a reviewer, in the app.",
      },
      liability: {
        heading: '8. Responsibility',
        body: 'Shops are responsible for their work and listings, and advertisers for their ads. The service may pause for maintenance or faults. Nothing here limits your rights under the Consumer Contract Act.',
      },
      changes: {
        heading: '9. Changes, law and contact',
        body: "We announce changes to these terms in the app before they apply. Japanese law governs them. You can reach us through the support contact on Machipit's app store page.",
      },
    },
  },
  ja: {
    title: '利用規約',
    intro: '本規約は、マチピットを利用するすべての方に適用されます。',
    sections: {
      service: {
        heading: '第1条 サービスの内容',
        body: 'マチピットは、日本国内の整備工場の検索、作業実績やクーポンの比較、予約リクエストの送信ができるサービスです。利用は無料で、広告を表示します。',
      },
      account: {
        heading: '第2条 アカウント',
        body: 'ログインには、メールでお送りする確認コードを使います。確認コードとメールアカウントはご自身で管理してください。アカウントは「アカウント」画面からいつでも削除できます。',
      },
      bookings: {
        heading: '第3条 予約',
        body: '予約は、お店がリクエストを確定した時点で成立します。作業の契約は利用者とお店の間で結ばれ、代金はお店に直接お支払いいただきます。確定した日時の24時間前まではアプリでキャンセルできます。それ以降はお店にお電話ください。',
      },
      prices: {
        heading: '第4条 料金とクーポン',
        body: '作業実績とクーポンは各店舗が掲載しています。表示する金額は過去の作業の税込価格であり、見積もりではありません。車検の法定費用は別途かかります。クーポンには、それぞれの利用条件と有効期間が適用されます。',
      },
      reminders: {
        heading: '第5条 車検のお知らせ',
        body: 'お知らせは、入力された満了日に基づいてお送りします。通知が遅れたり届かなかったりすることがあります。車検の期限は、利用者ご自身の責任で管理してください。',
      },
      content: {
        heading: '第6条 投稿内容',
        body: '口コミ、作業実績、写真の権利は投稿者に帰属します。投稿者は、運営者がこれらをマチピット内に無償で掲載することを許諾します。口コミは、アカウントの削除後もお名前を伏せて掲載します。',
      },
      conduct: {
        heading: '第7条 禁止事項',
        body: '虚偽、誹謗中傷、わいせつ、違法な内容や、他人のプライバシー・権利を侵害する内容の投稿、来店する意思のない予約、運営の妨害を禁止します。違反があった場合、投稿を削除し、利用をお断りすることがあります。口コミや広告の報告、投稿者の非表示はアプリから行えます。',
      },
      liability: {
        heading: '第8条 責任の範囲',
        body: '作業と掲載内容については各店舗が、広告については広告主が責任を負います。保守や障害のため、サービスを一時停止することがあります。本規約は、消費者契約法に基づく利用者の権利を制限しません。',
      },
      changes: {
        heading: '第9条 変更・準拠法・お問い合わせ',
        body: '本規約を変更するときは、事前にアプリでお知らせします。本規約は日本法に準拠します。お問い合わせは、アプリストアのマチピットのページに記載のサポート窓口で受け付けます。',
      },
    },
  },
});
