import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useAuthorVisibilityChange } from '../../hooks/useHiddenAuthors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import type { Review } from '../../services/generated';
import { useUser } from '../../stores/sessionStore';
import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { formatAuthorName } from './formatAuthorName';
import { ReportSheet } from './ReportSheet';

/** Offers to report a review or to hide its author. */
export function ReviewMenu({ review }: { review: Review }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const user = useUser();
  const isOnline = useIsOnline();
  const visibilityChange = useAuthorVisibilityChange('hidden');
  const [openSheet, setOpenSheet] = useState<'menu' | 'report'>();
  const author = formatAuthorName(review.authorName, t);
  const authorId = review.userId;
  const closeSheet = (): void => setOpenSheet(undefined);

  function hideAuthor(id: string): void {
    closeSheet();
    if (user) visibilityChange.mutate({ id, displayName: author });
    else navigation.navigate('SignIn');
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('reviews.options', { author })}
        isDisabled={!isOnline}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title={t('reviews.optionsTitle', { author })} onClose={closeSheet}>
          <Column>
            <ListRow
              icon="flag"
              title={t('reviews.report.titles.review')}
              onPress={() => setOpenSheet('report')}
            />
            {!!authorId && (
              <ListRow
                icon="eye-off"
                title={t('reviews.hiddenAuthors.hide')}
                subtitle={t('reviews.hiddenAuthors.hideHint')}
                accessory={false}
                onPress={() => hideAuthor(authorId)}
              />
            )}
          </Column>
        </Sheet>
      )}
      {openSheet === 'report' && (
        <ReportSheet targetType="review" targetId={review.id} onClose={closeSheet} />
      )}
    </>
  );
}
