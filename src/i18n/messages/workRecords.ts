import { defineMessages } from '../defineMessages';

export const workRecords = defineMessages({ en: {}, ja: {} });
