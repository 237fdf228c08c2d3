import { type ReactNode, type Ref, useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../hooks/useLocale';
import { getFontStyle, textVariants, useTheme } from '../../theme';
import { IsInSheetContext } from '../Sheet';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A frameless text input that fills its row. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { language } = useLocale();
  const { SheetTextInput } = useAdapters();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      style={[styles.input, getFontStyle(400, language), { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The frame around the input shows the focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontSize: textVariants.bodyLarge.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
