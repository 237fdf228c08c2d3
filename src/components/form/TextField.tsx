import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { formatNumber } from '../../utils/numbers';
import { AppText } from '../AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, type FieldProps, useFieldFrameStyles } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<AppTextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  prefix?: string;
  suffix?: string;
  /** Shows a code point counter. Longer text is kept, because cutting it would break IME composition. */
  counterLimit?: number | null;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  prefix,
  suffix,
  counterLimit,
  ...inputProps
}: TextFieldProps): ReactNode {
  const frameStyles = useFieldFrameStyles();
  const { t } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const length = [...(inputProps.value ?? '')].length;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
      <View
        style={[
          frameStyles.frame,
          isFocused && frameStyles.focused,
          !!error && frameStyles.invalid,
        ]}
      >
        {!!prefix && (
          <AppText variant="bodyLarge" color="textMuted">
            {prefix}
          </AppText>
        )}
        <AppTextInput
          aria-label={label}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          // iOS adds a toolbar to number pads, whose default label is always English.
          inputAccessoryViewButtonLabel={t('common.done')}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {!!suffix && (
          <AppText variant="bodyLarge" color="textMuted">
            {suffix}
          </AppText>
        )}
      </View>
      {!!counterLimit && (
        <AppText
          variant="caption"
          align="right"
          color={length > counterLimit ? 'danger' : 'textMuted'}
        >
          {formatNumber(length)} / {formatNumber(counterLimit)}
        </AppText>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
