import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import { useOpenConsole } from '../../../hooks/useOpenConsole';
import { usePhotoUploads } from '../../../hooks/usePhotoUploads';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSaveShopProfile } from '../../../hooks/useShopConsole';
import { useToday } from '../../../hooks/useToday';
import type { Shop } from '../../../services/generated';
import {
  type ShopProfileFormOutput,
  shopProfileFormSchema,
  toShopProfileFormValues,
} from '../../../utils/shopProfileForm';
import { showSuccessToast } from '../../../utils/toast';
import { FormScreen } from '../../form/FormScreen';
import { NumberedCard } from '../../NumberedCard';
import { PhotoSlotsField } from '../../photos/PhotoSlotsField';
import { ContactFields } from './ContactFields';
import { ScheduleFields } from './ScheduleFields';
import { ServiceFields } from './ServiceFields';

export function ShopProfileForm({ shop }: { shop: Shop }): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const openConsole = useOpenConsole();
  const saveMutation = useSaveShopProfile(shop.id);
  const form = useSchemaForm(shopProfileFormSchema, toShopProfileFormValues(shop, today));
  const photos = useWatch({ control: form.control, name: 'photos' });
  const uploads = usePhotoUploads(
    () => form.getValues('photos'),
    (drafts) => form.setValue('photos', drafts, { shouldDirty: true }),
  );

  async function saveProfile({ photos: _, ...profile }: ShopProfileFormOutput): Promise<Shop> {
    return saveMutation.mutateAsync({ ...profile, photoUrls: await uploads.waitForUrls() });
  }

  function showSavedProfile(): void {
    showSuccessToast(t('console.saved'));
    openConsole({ segment: 'profile' });
  }

  return (
    <FormScreen
      title={t('console.profile.edit')}
      form={form}
      submitLabel={t('console.saveChanges')}
      onSubmit={saveProfile}
      onSuccess={showSavedProfile}
    >
      <NumberedCard step={1} title={t('shops.photos')}>
        <PhotoSlotsField isLabelHidden photos={photos} uploads={uploads} />
      </NumberedCard>
      <NumberedCard step={2} title={t('console.profile.contactCard')}>
        <ContactFields control={form.control} />
      </NumberedCard>
      <NumberedCard step={3} title={t('console.hours.title')}>
        <ScheduleFields control={form.control} />
      </NumberedCard>
      <NumberedCard step={4} title={t('shops.services')}>
        <ServiceFields control={form.control} />
      </NumberedCard>
    </FormScreen>
  );
}
