import { defineMessages } from '../defineMessages';

export const shopConsole = defineMessages({ en: {}, ja: {} });
