import { defineMessages } from '../defineMessages';

export const bookings = defineMessages({ en: {}, ja: {} });
