import type { ReactNode } from 'react';

import { EditorLoader } from '../../components/console/EditorLoader';
import { ShopProfileForm } from '../../components/console/profile/ShopProfileForm';
import { useLocale } from '../../hooks/useLocale';
import { useShop } from '../../hooks/useShops';
import { useUser } from '../../stores/sessionStore';

export function ShopProfileEditorScreen(): ReactNode {
  const shopId = useUser()?.shopId;

  return shopId ? <ShopProfileEditor shopId={shopId} /> : null;
}

function ShopProfileEditor({ shopId }: { shopId: string }): ReactNode {
  const { t } = useLocale();
  const shopQuery = useShop(shopId);

  return (
    <EditorLoader title={t('console.profile.edit')} query={shopQuery}>
      {(shop) => <ShopProfileForm shop={shop} />}
    </EditorLoader>
  );
}
