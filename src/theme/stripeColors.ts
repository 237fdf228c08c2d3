/** The stripe of a status card, in light and dark. Too bright for text. */
export const stripeColors = {
  success: '#16A34A',
  warning: '#F59E0B',
  info: '#3B82F6',
  danger: '#DC2626',
  neutral: '#A8A1A3',
} as const;

export type StatusTone = keyof typeof stripeColors;
