import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const bundledFonts = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};

const interFamilyByWeight = {
  400: 'Inter_400Regular',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof interFamilyByWeight;

export const textVariants = {
  display: { fontSize: 29, lineHeight: 36, weight: 800 },
  pageTitle: { fontSize: 24, lineHeight: 31, weight: 800 },
  section: { fontSize: 18, lineHeight: 24, weight: 700 },
  price: { fontSize: 18, lineHeight: 24, weight: 800 },
  largePrice: { fontSize: 26, lineHeight: 32, weight: 800 },
  cardTitle: { fontSize: 16, lineHeight: 22, weight: 700 },
  bodyLarge: { fontSize: 16, lineHeight: 23, weight: 400 },
  body: { fontSize: 14, lineHeight: 21, weight: 400 },
  label: { fontSize: 14, lineHeight: 19, weight: 600 },
  caption: { fontSize: 12, lineHeight: 17, weight: 400 },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Inter has no Japanese glyphs, so Japanese text uses the system font. */
export function getFontStyle(weight: FontWeight, language: string): TextStyle {
  return language === 'ja'
    ? { fontWeight: `${weight}` }
    : { fontFamily: interFamilyByWeight[weight] };
}
