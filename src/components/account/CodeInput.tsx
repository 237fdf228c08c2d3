import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../utils/signInCode';
import { AppText } from '../AppText';
import { AppTextInput } from '../form/AppTextInput';
import { FieldError, useFieldFrameStyles } from '../form/Field';
import { Column, Row } from '../Layout';

interface CodeInputProps {
  /** The text as typed or pasted. The boxes show its digits. */
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** Six boxes under one invisible input, so that paste and autofill work as in any field. */
export function CodeInput({ text, error, onChangeText }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const frameStyles = useFieldFrameStyles();
  const { t } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const code = extractSignInCode(text);

  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                frameStyles.frame,
                styles.box,
                isFocused && index === code.length && styles.activeBox,
                !!error && frameStyles.invalid,
              ]}
            >
              <AppText variant="largePrice" maxFontSizeMultiplier={1.3}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <AppTextInput
          autoFocus
          caretHidden
          aria-label={t('signIn.code')}
          value={text}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { flex: 1, justifyContent: 'center', minHeight: 58, paddingHorizontal: 0 },
  activeBox: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
