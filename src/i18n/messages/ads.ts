import { defineMessages } from '../defineMessages';

export const ads = defineMessages({
  en: { label: 'Ad', link: 'Ad: {{text}}', report: 'Report this ad' },
  ja: { label: '広告', link: '広告：{{text}}', report: 'この広告を報告' },
});
