import { defineMessages } from '../defineMessages';

export const articles = defineMessages({ en: {}, ja: {} });
