import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { BookingChange } from '../../hooks/useBookingChange';
import { useLocale } from '../../hooks/useLocale';
import { i18n } from '../../i18n';
import { zBookingPatch } from '../../services/generated/zod.gen';
import { Chip, ChipGroup } from '../Chip';
import { FormTextField } from '../form/FormTextField';
import { Sheet } from '../Sheet';
import { BookingChangeButton } from './BookingChangeButton';

const QUICK_REASONS = ['fullyBooked', 'closed', 'vehicle', 'job'] as const;

const reasonSchema = zBookingPatch.shape.declineReason.unwrap();

export const declineSchema = z.object({
  declineReason: reasonSchema
    .trim()
    .min(1, { error: () => i18n.t('inbox.decline.reasonRequired') }),
});

interface DeclineSheetProps {
  form: UseFormReturn<z.infer<typeof declineSchema>>;
  change: BookingChange;
  onClose: () => void;
}

export function DeclineSheet({ form, change, onClose }: DeclineSheetProps): ReactNode {
  const { t } = useLocale();
  const currentReason = useWatch({ control: form.control, name: 'declineReason' });
  const declineRequest = form.handleSubmit(({ declineReason }) =>
    change.applyChange({ status: 'declined', declineReason }),
  );

  return (
    <Sheet
      title={t('inbox.decline.title')}
      onClose={onClose}
      footer={
        <BookingChangeButton
          change={change}
          variant="danger"
          label={t('inbox.decline.submit')}
          onPress={declineRequest}
        />
      }
    >
      <ChipGroup>
        {QUICK_REASONS.map((reason) => {
          const text = t(`inbox.decline.quickReasons.${reason}.text`);
          return (
            <Chip
              key={reason}
              label={t(`inbox.decline.quickReasons.${reason}.label`)}
              isSelected={text === currentReason}
              onPress={() => form.setValue('declineReason', text, { shouldValidate: true })}
            />
          );
        })}
      </ChipGroup>
      <FormTextField
        multiline
        control={form.control}
        name="declineReason"
        label={t('inbox.decline.reason')}
        placeholder={t('inbox.decline.placeholder')}
        hint={t('inbox.decline.hint')}
        counterLimit={reasonSchema.maxLength}
      />
    </Sheet>
  );
}
