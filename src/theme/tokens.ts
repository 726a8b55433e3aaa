export const colors = {
  background: '#2B216C',
  card: 'rgba(20,20,62,0.45)',
  cardBorder: 'rgba(255,255,255,0.15)',
  control: 'rgba(255,255,255,0.12)',
  controlBorder: 'rgba(255,255,255,0.35)',
  track: 'rgba(255,255,255,0.14)',
  bar: 'rgba(18,26,62,0.88)',
  sheet: '#221F55',
  scrim: 'rgba(10,9,32,0.66)',
  overlayLabel: 'rgba(20,20,62,0.85)',
  accent: '#33DDA0',
  onAccent: '#0D3D3A',
  onLight: '#14143E',
  text: '#FFFFFF',
  textSecondary: '#DFE3F2',
  textMuted: '#BFC2E9',
  placeholder: '#A9AED6',
  fair: '#8FD3FF',
  attention: '#FFD147',
  urgent: '#FF9A9A',
  urgentFill: '#F25C5C',
  lavender: '#C9A8FF',
  peach: '#FFB38A',
} as const;

export const backgroundGradient = {
  colors: [colors.background, '#2C4775', '#1A7055'],
  locations: [0.18, 0.52, 1],
  start: { x: 0.4, y: 0 },
  end: { x: 0.6, y: 1 },
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  cardGap: 12,
  md: 16,
  screen: 20,
  lg: 24,
  xl: 32,
} as const;

export const radii = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const durationsMs = { fast: 150, normal: 300, slow: 500 } as const;

export const sizes = {
  touchTarget: 44,
  control: 54,
  twoColumnMinWidth: 700,
  contentMaxWidth: 1040,
  narrowContentMaxWidth: 520,
} as const;
