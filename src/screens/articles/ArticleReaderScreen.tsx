import type { ReactNode } from 'react';

import { buildArticleDocument } from '../../components/articles/buildArticleDocument';
import { NavigationHeader } from '../../components/NavigationHeader';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useArticle } from '../../hooks/useArticles';
import { useLinks } from '../../hooks/useLinks';
import { useLocale } from '../../hooks/useLocale';
import type { StackScreenProps } from '../../navigation/types';
import { useTheme } from '../../theme';

export function ArticleReaderScreen({ route }: StackScreenProps<'ArticleReader'>): ReactNode {
  const { HtmlView } = useAdapters();
  const { openWebPage } = useLinks();
  const locale = useLocale();
  const theme = useTheme();
  const articleQuery = useArticle(route.params.articleId);
  const title = locale.t('articles.readerTitle');

  return (
    <QueryScreen title={title} query={articleQuery}>
      {(article) => (
        <Screen query={articleQuery} header={<NavigationHeader title={title} />}>
          <HtmlView
            html={buildArticleDocument(article, theme, locale)}
            title={article.title}
            onPressLink={openWebPage}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
