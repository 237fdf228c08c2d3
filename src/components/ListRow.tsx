import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron, for example with a switch. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  accessory,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} size={36} />}
      <Column fill>
        <AppText variant="cardTitle" weight={600} color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {!!value && (
        <AppText color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory ?? (onPress && <Icon name="chevron-forward" size={16} color="textMuted" />)}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: '45%' },
});
