import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layout, Row } from '../Layout';

/** A caution under a slot that does not block the request. */
export function SlotWarning({ message }: { message: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name="warning" size={14} color="warning" />
      <AppText variant="caption" color="warning" style={layout.fill}>
        {message}
      </AppText>
    </Row>
  );
}
