import type { ReactNode } from 'react';

import { useAuthorVisibilityChange } from '../../hooks/useHiddenAuthors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import type { HiddenAuthor } from '../../services/generated';
import { ListRow } from '../ListRow';
import { TextButton } from '../TextButton';
import { formatAuthorName } from './formatAuthorName';

export function HiddenAuthorRow({ author }: { author: HiddenAuthor }): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const visibilityChange = useAuthorVisibilityChange('unhidden');
  const displayName = formatAuthorName(author.displayName, t);

  return (
    <ListRow
      icon="person"
      tone="neutral"
      title={displayName}
      accessory={
        <TextButton
          label={t('reviews.hiddenAuthors.unhide')}
          accessibilityLabel={t('reviews.hiddenAuthors.unhideAuthor', { author: displayName })}
          isDisabled={!isOnline || visibilityChange.isPending}
          onPress={() => visibilityChange.mutate({ id: author.id, displayName })}
        />
      }
    />
  );
}
