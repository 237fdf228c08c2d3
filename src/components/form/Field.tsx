import type { PropsWithChildren, ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, layout, Row } from '../Layout';

export interface FieldProps {
  label: string;
  /** For a field whose card title already names it. Screen readers still get the label. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const { t } = useLocale();

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Row gap="sm">
          <AppText variant="label" style={layout.shrink}>
            {label}
          </AppText>
          {isOptional && (
            <AppText variant="caption" color="textMuted">
              {t('common.optional')}
            </AppText>
          )}
        </Row>
      )}
      {children}
      <FieldError message={error} />
      {!error && !!hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useVoiceOverAnnouncement(message);

  if (!message) return null;
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={14} color="danger" />
      <AppText variant="caption" color="danger" style={layout.fill}>
        {message}
      </AppText>
    </Row>
  );
}

/** The box that text and picker fields share. */
export const useFieldFrameStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
}));
