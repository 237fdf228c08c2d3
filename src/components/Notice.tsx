import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { radii, spacing, type Tone, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { TextButton } from './TextButton';

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

/** An inline note, warning or error. */
export function Notice({ message, title, tone = 'accent', icon, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const isProblem = tone === 'danger' || tone === 'warning';
  useVoiceOverAnnouncement(isProblem ? message : undefined);

  return (
    <Row
      gap="md"
      role={isProblem ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? (isProblem ? 'alert-circle' : 'information-circle')} color={tone} />
      <Column fill style={styles.text}>
        {!!title && (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="label" weight={400} color={tone}>
          {message}
        </AppText>
      </Column>
      {action && (
        <Column style={styles.action}>
          <TextButton {...action} color={tone} />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.field },
  text: { paddingVertical: spacing.md },
  action: { maxWidth: '35%' },
});
