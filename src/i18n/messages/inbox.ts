import { defineMessages } from '../defineMessages';

export const inbox = defineMessages({
  en: {
    views: { new: 'New', confirmed: 'Confirmed', closed: 'Past' },
    emptyTitles: {
      new: "You're all caught up",
      confirmed: 'No confirmed bookings',
      closed: 'No past bookings',
    },
    emptyMessages: {
      new: 'New booking requests appear here as they arrive.',
      confirmed: 'A request that you confirm stays here until you mark it completed.',
      closed: 'Completed, declined and cancelled bookings are kept here.',
    },
    elapsed: {
      now: 'just now',
      minutes: '{{minutes}} min ago',
      hours: '{{hours}} h ago',
    },
    unnamedCustomer: 'Customer',
    noPhone: 'No phone number given',
    callCustomer: 'Call {{name}}',
    chooseSlot: 'Choose a time',
    bookedCount: '{{bookingCount}} booked',
    slotPassed: 'Passed',
    postWorkRecord: 'Post a work record',
    confirm: {
      action: 'Confirm',
      title: 'Confirm this time?',
      message: 'Message to the customer',
      placeholder: 'What to bring, where to park…',
      submit: 'Confirm booking',
    },
    decline: {
      action: 'Decline',
      title: 'Decline this request?',
      reason: 'Reason',
      hint: "The customer sees it. Declining can't be undone.",
      placeholder: 'Choose a reason above, or write your own',
      reasonRequired: 'Give the customer a reason.',
      submit: 'Decline request',
      quickReasons: {
        fullyBooked: {
          label: 'Fully booked',
          text: "Sorry, we're fully booked at those times. Please try other dates.",
        },
        closed: {
          label: 'Closed',
          text: "Sorry, we're closed on those days. Please try other dates.",
        },
        vehicle: { label: 'Not this car', text: "Sorry, we can't work on this model." },
        job: { label: 'Not this job', text: "Sorry, we aren't equipped for this job." },
      },
    },
    complete: {
      action: 'Mark completed',
      title: 'Is the work finished?',
      message: "We'll tell the customer and invite a review. This can't be undone.",
      notYet: 'Not yet',
    },
  },
  ja: {
    views: { new: '新着', confirmed: '確定済み', closed: '履歴' },
    emptyTitles: {
      new: '未回答のリクエストはありません',
      confirmed: '確定済みの予約はありません',
      closed: '予約の履歴はありません',
    },
    emptyMessages: {
      new: '新しい予約リクエストが届くと、ここに表示されます。',
      confirmed: '確定した予約は、作業完了にするまでここに表示されます。',
      closed: '作業完了・お断り・キャンセルの予約がここに残ります。',
    },
    elapsed: {
      now: 'たった今',
      minutes: '{{minutes}}分前',
      hours: '{{hours}}時間前',
    },
    unnamedCustomer: 'お客様',
    noPhone: '電話番号は未記入です',
    callCustomer: '{{name}}に電話する',
    chooseSlot: '日時を選んでください',
    bookedCount: '予約{{bookingCount}}件',
    slotPassed: '経過',
    postWorkRecord: '作業実績を投稿',
    confirm: {
      action: '確定する',
      title: 'この日時で確定しますか？',
      message: 'お客様へのメッセージ',
      placeholder: '持ち物や駐車場所のご案内など',
      submit: '予約を確定する',
    },
    decline: {
      action: 'お断り',
      title: 'お断りしますか？',
      reason: '理由',
      hint: '理由はお客様に届きます。この操作は元に戻せません。',
      placeholder: '上から選ぶか、理由を入力してください',
      reasonRequired: 'お断りする理由を入力してください。',
      submit: 'お断りする',
      quickReasons: {
        fullyBooked: {
          label: '予約がいっぱい',
          text: '申し訳ございません。ご希望の日時は予約が埋まっております。別の日程をご検討ください。',
        },
        closed: {
          label: '休業日',
          text: '申し訳ございません。ご希望の日は休業しております。別の日程をご検討ください。',
        },
        vehicle: {
          label: '対応外の車種',
          text: '申し訳ございません。こちらの車種には対応しておりません。',
        },
        job: {
          label: '対応外の作業',
          text: '申し訳ございません。当店の設備ではこの作業を承れません。',
        },
      },
    },
    complete: {
      action: '作業完了にする',
      title: '作業は完了しましたか？',
      message: 'お客様に通知し、口コミをお願いします。この操作は元に戻せません。',
      notYet: '戻る',
    },
  },
});
