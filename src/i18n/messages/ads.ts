import { defineMessages } from '../defineMessages';

export const ads = defineMessages({ en: {}, ja: {} });
