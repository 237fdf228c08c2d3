import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { NavigationHeader } from '../../components/NavigationHeader';
import { QueryContent } from '../../components/QueryContent';
import { HiddenAuthorRow } from '../../components/reviews/HiddenAuthorRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonRows } from '../../components/Skeleton';
import { StateMessage } from '../../components/StateMessage';
import { useHiddenAuthors } from '../../hooks/useHiddenAuthors';
import { useLocale } from '../../hooks/useLocale';

export function HiddenAuthorsScreen(): ReactNode {
  const { t } = useLocale();
  const authorsQuery = useHiddenAuthors();

  return (
    <Screen
      header={<NavigationHeader title={t('reviews.hiddenAuthors.title')} />}
      query={authorsQuery}
    >
      <ScrollContent isRefreshable>
        <QueryContent query={authorsQuery} skeleton={<SkeletonRows />}>
          {(authors) =>
            authors.length === 0 ? (
              <StateMessage
                icon="eye-off-outline"
                title={t('reviews.hiddenAuthors.emptyTitle')}
                message={t('reviews.hiddenAuthors.emptyMessage')}
              />
            ) : (
              <>
                <AppText color="textMuted">{t('reviews.hiddenAuthors.message')}</AppText>
                <ListGroup>
                  {authors.map((author) => (
                    <HiddenAuthorRow key={author.id} author={author} />
                  ))}
                </ListGroup>
              </>
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
