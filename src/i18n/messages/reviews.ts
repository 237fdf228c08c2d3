import { defineMessages } from '../defineMessages';

export const reviews = defineMessages({ en: {}, ja: {} });
