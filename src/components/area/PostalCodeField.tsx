import { type ReactNode, useState } from 'react';
import { formatWithMask } from 'react-native-mask-input';

import { useLocale } from '../../hooks/useLocale';
import { isCompletePostalCode } from '../../utils/postalCode';
import { TextField } from '../form/TextField';

const POSTAL_CODE_MASK = [/\d/, /\d/, /\d/, '-', /\d/, /\d/, /\d/, /\d/];
/** Other text stays as typed: it may be in IME composition, or have too many digits to be a code. */
const MASKABLE_TEXT = /^\d{0,3}-?\d{0,4}$/;

interface PostalCodeFieldProps {
  isLoading: boolean;
  /** Called on the seventh digit, and on the return key. */
  onSubmit: (text: string) => void;
}

export function PostalCodeField({ isLoading, onSubmit }: PostalCodeFieldProps): ReactNode {
  const { t } = useLocale();
  const [text, setText] = useState('');

  function handleChange(typedText: string): void {
    setText(
      MASKABLE_TEXT.test(typedText)
        ? formatWithMask({ text: typedText, mask: POSTAL_CODE_MASK }).masked
        : typedText,
    );
    if (isCompletePostalCode(typedText)) onSubmit(typedText);
  }

  return (
    <TextField
      label={t('area.postalCode')}
      prefix="〒"
      suffix={isLoading ? t('common.loading') : undefined}
      value={text}
      placeholder="100-0001"
      keyboardType="number-pad"
      autoComplete="postal-code"
      onChangeText={handleChange}
      onSubmitEditing={() => onSubmit(text)}
    />
  );
}
