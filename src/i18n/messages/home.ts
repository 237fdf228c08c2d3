import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  en: {
    yourArea: 'Your area',
  },
  ja: {
    yourArea: 'マイエリア',
  },
});
