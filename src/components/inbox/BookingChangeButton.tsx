import type { ComponentProps, ReactNode } from 'react';

import type { BookingChange } from '../../hooks/useBookingChange';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getSubmitErrorMessage } from '../../services/apiError';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface BookingChangeButtonProps extends ComponentProps<typeof Button> {
  change: BookingChange;
}

/** Shows the progress of `change`, and its failure above the button. */
export function BookingChangeButton({
  change,
  ...buttonProps
}: BookingChangeButtonProps): ReactNode {
  const isOnline = useIsOnline();

  return (
    <>
      {change.error && <Notice tone="danger" message={getSubmitErrorMessage(change.error)} />}
      <Button isLoading={change.isPending} isDisabled={!isOnline} {...buttonProps} />
    </>
  );
}
