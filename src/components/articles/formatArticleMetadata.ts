import type { Locale } from '../../hooks/useLocale';
import type { ArticleSummary } from '../../services/generated';

/** Returns, for example, "Jan 9, 2027 · 3 min read". */
export function formatArticleMetadata(article: ArticleSummary, { t, formatDate }: Locale): string {
  const readingTime = t('articles.readingTime', { minutes: article.readingMinutes });
  return `${formatDate(article.publishedAt, 'fullDate')} · ${readingTime}`;
}
