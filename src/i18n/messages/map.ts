import { defineMessages } from '../defineMessages';

export const map = defineMessages({
  en: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    improve: 'Improve this map',
  },
  ja: {
    zoomIn: '拡大',
    zoomOut: '縮小',
    improve: '地図を改善する',
  },
});
