import { defineMessages } from '../defineMessages';

export const coupons = defineMessages({
  en: {
    amountOff: '{{amount}} off',
    freeOffers: {
      parts_install: 'Free fitting offer',
      repair: 'Free repair offer',
      oil_change: 'Free oil offer',
      inspection: 'Free inspection extra',
    },
  },
  ja: {
    amountOff: '{{amount}} OFF',
    freeOffers: {
      parts_install: '取付の無料特典',
      repair: '修理の無料特典',
      oil_change: 'オイルの無料特典',
      inspection: '車検の無料特典',
    },
  },
});
