import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useLocale } from '../hooks/useLocale';
import {
  type ColorName,
  type FontWeight,
  getFontStyle,
  type TextVariant,
  textVariants,
  useTheme,
} from '../theme';

/** Text grows to 200%, but a title or price stops at this size so that it still fits one line. */
const MAX_SCALED_FONT_SIZE = 38;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

/** A Japanese name in the English interface needs the system font too, or it loses its weight. */
function hasJapaneseText(content: ReactNode): boolean {
  return typeof content === 'string' && /[\u3040-\u9fff]/.test(content);
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { language } = useLocale();
  const { weight: variantWeight, ...size } = textVariants[variant];
  const isPrice = variant === 'price' || variant === 'largePrice';
  const preferredLanguage = isPrice ? 'en' : language;
  const font = getFontStyle(
    weight ?? variantWeight,
    hasJapaneseText(textProps.children) ? 'ja' : preferredLanguage,
  );

  return (
    <Text
      maxFontSizeMultiplier={Math.min(2, MAX_SCALED_FONT_SIZE / size.fontSize)}
      style={[size, font, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
