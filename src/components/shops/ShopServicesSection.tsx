import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { Shop } from '../../services/generated';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, layout, Row } from '../Layout';
import { SectionHeader } from '../SectionHeader';
import { Tag } from '../Tag';

export function ShopServicesSection({ shop }: { shop: Shop }): ReactNode {
  const { t } = useLocale();
  const groups = [
    { title: t('shops.partsFitted'), categories: shop.partCategories },
    { title: t('shops.repairsOffered'), categories: shop.repairTypes },
  ].filter(({ categories }) => categories.length > 0);

  if (groups.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('shops.services')} />
      <Card>
        {groups.map(({ title, categories }) => (
          <Column key={title} gap="sm">
            <AppText variant="label">{title}</AppText>
            <Row gap="sm" style={layout.wrap}>
              {categories.map((category) => (
                <Tag key={category} label={t(`workTypes.categories.${category}`)} />
              ))}
            </Row>
          </Column>
        ))}
      </Card>
    </>
  );
}
