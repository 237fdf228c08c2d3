import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useArticles } from '../../hooks/useArticles';
import { useLocale } from '../../hooks/useLocale';
import { HomeRail } from '../home/HomeRail';
import { ArticleCard } from './ArticleCard';

export function ArticlesSection(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const articlesQuery = useArticles();

  return (
    <HomeRail
      title={t('articles.homeSection')}
      query={articlesQuery}
      cardWidth={240}
      skeletonHeight={201}
      renderItem={(article) => <ArticleCard article={article} variant="tile" />}
      onSeeAll={() => navigation.navigate('Articles')}
    />
  );
}
