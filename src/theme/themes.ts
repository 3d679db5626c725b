/** The colours that text, icons and tints may take. */
export type Tone = 'text' | 'muted' | 'accent' | 'hazard' | 'good' | 'warning' | 'error';
/** Those, and the ones that go on a filled ground. */
export type Ink = Tone | 'onFill' | 'onHero' | 'onBanner';

export interface Theme extends Record<Ink, string> {
  isDark: boolean;
  ground: string;
  surface: string;
  inset: string;
  border: string;
  outline: string;
  fill: string;
  /** For bars. The light theme's warning text is too close to its red to tell the lamps apart. */
  yellowLamp: string;
  banner: string;
  scrim: string;
  shadow: string;
  hero: readonly [string, string];
  wallpaperOpacity: number;
  maxFontScale: number;
}

export const darkTheme: Theme = {
  isDark: true,
  ground: '#0D1527',
  surface: '#1A2744',
  inset: '#162035',
  border: '#2D3F63',
  outline: '#6B7FA8',
  text: '#E2E8F0',
  muted: '#94A3B8',
  accent: '#F59E0B',
  hazard: '#34D5C4',
  good: '#22C55E',
  warning: '#F59E0B',
  error: '#F98080',
  fill: '#D97706',
  onFill: '#0D1527',
  yellowLamp: '#F59E0B',
  banner: '#78350F',
  onBanner: '#FEF3C7',
  hero: ['#2563EB', '#1E3A8A'],
  onHero: '#FFFFFF',
  scrim: '#00000099',
  shadow: '#00000040',
  wallpaperOpacity: 0.055,
  maxFontScale: 2,
};

export const lightTheme: Theme = {
  ...darkTheme,
  isDark: false,
  ground: '#F4F4F5',
  surface: '#FFFFFF',
  inset: '#FAFAFA',
  border: '#E5E7EB',
  outline: '#7C8594',
  text: '#111827',
  muted: '#4B5563',
  accent: '#92400E',
  hazard: '#115E59',
  good: '#166534',
  warning: '#92400E',
  error: '#B91C1C',
  wallpaperOpacity: 0.04,
};

/** Always dark, since simulator rooms are dim. */
export const consoleTheme: Theme = {
  ...darkTheme,
  ground: '#0A0D13',
  surface: '#121722',
  inset: '#1A2130',
  border: '#262E40',
  text: '#EDF1F7',
  muted: '#98A2B6',
  accent: '#FF8A3D',
  good: '#34D399',
  warning: '#FBBF24',
  error: '#FB6B6B',
  fill: '#FF8A3D',
  yellowLamp: '#FBBF24',
  // The controls never scroll, so their text can only grow so far.
  maxFontScale: 1.3,
};

/** The colour at 13%. */
export const tint = (color: string) => `${color}21`;
/** The colour at 35%, for glows and soft borders. */
export const halo = (color: string) => `${color}59`;
