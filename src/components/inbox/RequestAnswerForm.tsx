import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../../contexts/ClockContext';
import { useBookingChange } from '../../hooks/useBookingChange';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getSubmitErrorMessage } from '../../services/apiError';
import type { Booking } from '../../services/generated';
import { hasSlotPassed } from '../../utils/bookingSlots';
import { Button } from '../Button';
import { layout, Row } from '../Layout';
import { Notice } from '../Notice';
import { confirmationSchema, ConfirmSheet } from './ConfirmSheet';
import { declineSchema, DeclineSheet } from './DeclineSheet';
import { SlotRadioGroup } from './SlotRadioGroup';

/** The staff's answer to a request: confirm one of its slots, or decline it. */
export function RequestAnswerForm({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const isOnline = useIsOnline();
  const [chosenSlot, setChosenSlot] = useState<string>();
  const [openSheet, setOpenSheet] = useState<'confirm' | 'decline'>();
  // These are outside the sheets, so that closing one loses neither typed text nor a failure.
  const change = useBookingChange(booking.id);
  const confirmationForm = useSchemaForm(confirmationSchema, { shopMessage: '' });
  const declineForm = useSchemaForm(declineSchema, { declineReason: '' });

  const futureSlots = booking.preferredSlots.filter((slot) => !hasSlotPassed(slot, now));
  const selectedSlot = chosenSlot ?? futureSlots[0];
  const closeSheet = (): void => setOpenSheet(undefined);

  function openConfirmSheet(): void {
    // Fixes the default selection, which would otherwise move on when its time passes.
    setChosenSlot(selectedSlot);
    setOpenSheet('confirm');
  }

  return (
    <>
      <SlotRadioGroup booking={booking} selectedSlot={selectedSlot} onSelect={setChosenSlot} />
      {!openSheet && change.error && (
        <Notice tone="danger" message={getSubmitErrorMessage(change.error)} />
      )}
      <Row gap="sm">
        <Button
          variant="outline"
          label={t('inbox.decline.action')}
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('decline')}
          style={styles.declineButton}
        />
        <Button
          label={t('inbox.confirm.action')}
          isDisabled={!isOnline || futureSlots.length === 0}
          onPress={openConfirmSheet}
          style={layout.fill}
        />
      </Row>
      {openSheet === 'confirm' && !!selectedSlot && (
        <ConfirmSheet
          booking={booking}
          slot={selectedSlot}
          form={confirmationForm}
          change={change}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'decline' && (
        <DeclineSheet form={declineForm} change={change} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  declineButton: { minWidth: '36%' },
});
