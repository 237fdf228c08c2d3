import type { PropsWithChildren, ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

/** The inset box of a search bar. */
export function SearchBox({ children }: PropsWithChildren): ReactNode {
  return (
    <Row gap="sm" style={useStyles().box}>
      {children}
    </Row>
  );
}

interface SearchFieldProps extends AppTextInputProps {
  value: string;
  /** Also the label for screen readers. */
  placeholder: string;
  onChangeText: (text: string) => void;
  /** Shown at the end of the box while it is empty. */
  accessory?: ReactNode;
}

export function SearchField({ accessory, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();

  return (
    <SearchBox>
      <Icon name="search-outline" color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        {...inputProps}
      />
      {inputProps.value ? (
        <Row style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => inputProps.onChangeText('')}
          />
        </Row>
      ) : (
        accessory
      )}
    </SearchBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  clearButton: { marginRight: -spacing.md, opacity: 0.6 },
}));
