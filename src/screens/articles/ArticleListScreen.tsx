import type { ReactElement, ReactNode } from 'react';

import { ListAd } from '../../components/ads/ListAd';
import { ArticleCard } from '../../components/articles/ArticleCard';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useArticles } from '../../hooks/useArticles';
import { useLocale } from '../../hooks/useLocale';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import type { ArticleSummary } from '../../services/generated';

function renderArticle({ item, index }: { item: ArticleSummary; index: number }): ReactElement {
  return (
    <>
      <ArticleCard article={item} variant={index === 0 ? 'featured' : 'row'} />
      <ListAd placement="articles" rowIndex={index} />
    </>
  );
}

export function ArticleListScreen(): ReactNode {
  const { t } = useLocale();
  const articlesQuery = useArticles();
  const openSearch = useOpenSearch();

  return (
    <Screen query={articlesQuery} header={<NavigationHeader title={t('articles.title')} />}>
      <PagedList
        query={articlesQuery}
        renderItem={renderArticle}
        emptyState={
          <StateMessage
            icon="newspaper-outline"
            title={t('articles.emptyTitle')}
            message={t('articles.emptyMessage')}
            action={{
              label: t('articles.comparePrices'),
              onPress: () => openSearch({ segment: 'workRecords' }),
            }}
          />
        }
      />
    </Screen>
  );
}
