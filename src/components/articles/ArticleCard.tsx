import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { ArticleSummary } from '../../services/generated';
import { radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Photo } from '../Photo';
import { PhotoTile } from '../PhotoTile';
import { formatArticleMetadata } from './formatArticleMetadata';

const PLACEHOLDER_ICON = 'newspaper-outline';

interface ArticleCardProps {
  article: ArticleSummary;
  /** `tile` and `featured` have the cover above the text, and `row` beside it. A tile has no summary. */
  variant: 'tile' | 'featured' | 'row';
}

export function ArticleCard({ article, variant }: ArticleCardProps): ReactNode {
  const navigation = useNavigation();
  const openArticle = (): void => navigation.navigate('ArticleReader', { articleId: article.id });
  const text = <ArticleText article={article} variant={variant} />;

  if (variant === 'row') {
    return (
      <Card onPress={openArticle} style={styles.row}>
        <Photo url={article.thumbnailUrl} placeholderIcon={PLACEHOLDER_ICON} style={styles.photo} />
        <Column fill gap="xs">
          {text}
        </Column>
      </Card>
    );
  }
  return (
    <PhotoTile
      thumbnailUrl={article.thumbnailUrl}
      placeholderIcon={PLACEHOLDER_ICON}
      onPress={openArticle}
    >
      {text}
    </PhotoTile>
  );
}

function ArticleText({ article, variant }: ArticleCardProps): ReactNode {
  const locale = useLocale();
  const isFeatured = variant === 'featured';

  return (
    <>
      <AppText variant={isFeatured ? 'section' : 'label'} numberOfLines={2}>
        {article.title}
      </AppText>
      {variant !== 'tile' && (
        <AppText variant={isFeatured ? 'body' : 'caption'} color="textMuted" numberOfLines={2}>
          {article.summary}
        </AppText>
      )}
      <AppText variant="caption" color="accent">
        {formatArticleMetadata(article, locale)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  photo: { width: 96, height: 96, borderRadius: radii.field },
});
