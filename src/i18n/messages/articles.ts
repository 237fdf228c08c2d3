import { defineMessages } from '../defineMessages';

export const articles = defineMessages({
  en: {
    title: 'Articles',
    readerTitle: 'Article',
    homeSection: 'Helpful articles',
    readingTime: '{{minutes}} min read',
    emptyTitle: 'No articles yet',
    emptyMessage: 'Guides to inspections, repairs and car care will appear here.',
    comparePrices: 'Compare prices',
  },
  ja: {
    title: 'お役立ち記事',
    readerTitle: '記事',
    homeSection: 'お役立ち記事',
    readingTime: '約{{minutes}}分',
    emptyTitle: '記事はまだありません',
    emptyMessage: '車検や修理、お手入れに役立つ記事をお届けします。',
    comparePrices: '費用の相場を調べる',
  },
});
