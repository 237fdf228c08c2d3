import { defineMessages } from '../defineMessages';

export const vehicles = defineMessages({ en: {}, ja: {} });
