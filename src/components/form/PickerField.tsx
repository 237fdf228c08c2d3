import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { layout } from '../Layout';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useFieldFrameStyles } from './Field';

interface PickerFieldProps extends FieldProps {
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
  prefix?: string;
  icon?: IconName;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  value,
  placeholder,
  onPress,
  prefix,
  icon = 'chevron-down',
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const frameStyles = useFieldFrameStyles();

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${value || placeholder}`}
        onPress={onPress}
        style={[frameStyles.frame, !!fieldProps.error && frameStyles.invalid]}
      >
        {!!prefix && (
          <AppText variant="caption" color="textMuted" style={styles.prefix}>
            {prefix}
          </AppText>
        )}
        <AppText
          variant="bodyLarge"
          color={value ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={layout.fill}
        >
          {value || placeholder}
        </AppText>
        <Icon name={icon} size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Aligns the values of stacked fields.
  prefix: { minWidth: 26 },
});
