type Gradient = readonly [string, string];

/** Colours that are the same in light and dark. */
const brandColors = {
  brand: '#921E3A',
  gold: '#D4A72C',
  goldBright: '#F0C64B',
  onBrand: '#FFFFFF',
  onBrandMuted: '#F3DDE2',
  onBrandOverlay: 'rgba(255, 255, 255, 0.16)',
  onGold: '#4A0F1E',
  scrim: 'rgba(20, 16, 18, 0.72)',
};

export const lightColors = {
  ...brandColors,
  background: '#FAF9F8',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  inset: '#F4F2F0',
  border: '#E7E4E1',
  text: '#1B1819',
  textMuted: '#6A6466',
  inverseSurface: '#292425',
  inverseText: '#FFFFFF',
  primary: '#921E3A',
  primaryTint: '#F9ECEF',
  accent: '#7A5A00',
  accentTint: '#FBF4E0',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  info: '#1E40AF',
  infoTint: '#DBEAFE',
  danger: '#991B1B',
  dangerTint: '#FEE2E2',
  neutral: '#6A6466',
  neutralTint: '#F4F2F0',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  background: '#0D0B0C',
  surface: '#1A1718',
  surfaceRaised: '#3D3739',
  inset: '#252122',
  border: '#332E30',
  text: '#FAF8F8',
  textMuted: '#ABA3A6',
  inverseSurface: '#ECE8E9',
  inverseText: '#1B1819',
  primary: '#F28BA3',
  primaryTint: '#35181F',
  accent: '#E9C765',
  accentTint: '#2B2412',
  success: '#86EFAC',
  successTint: '#12301E',
  warning: '#FCD34D',
  warningTint: '#38280C',
  info: '#93C5FD',
  infoTint: '#17264A',
  danger: '#FCA5A5',
  dangerTint: '#3D1717',
  neutral: '#ABA3A6',
  neutralTint: '#252122',
};

/** A tone is a text colour with a matching `${tone}Tint` background. */
export const TONES = [
  'primary',
  'accent',
  'success',
  'warning',
  'info',
  'danger',
  'neutral',
] as const;
export type Tone = (typeof TONES)[number];

/** White text is readable on every gradient except `progress`. */
export const gradients = {
  header: ['#921E3A', '#661429'],
  button: ['#A32343', '#821A33'],
  progress: ['#D4A72C', '#B02A4A'],
  success: ['#187747', '#0F5434'],
  warning: ['#A8500A', '#7C3A0B'],
  info: ['#2452C4', '#1B3687'],
  danger: ['#B02525', '#7F1A1A'],
  neutral: ['#635C5F', '#413C3E'],
} satisfies Record<string, Gradient>;
