import { defineMessages } from '../defineMessages';
import { credits } from './legal/credits';
import { privacy } from './legal/privacy';
import { terms } from './legal/terms';

export const legal = defineMessages({
  en: { terms: terms.en, privacy: privacy.en, credits: credits.en },
  ja: { terms: terms.ja, privacy: privacy.ja, credits: credits.ja },
});
