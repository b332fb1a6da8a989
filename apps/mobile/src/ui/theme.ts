import { use } from 'react';
import { IsDarkContext } from './color-scheme';

const LIGHT_COLORS = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  border: '#E0E4EB',
  controlBorder: '#838DA0',
  track: '#E0E4EB',
  text: '#151A23',
  muted: '#525C70',
  neutralSoft: '#EBEDF1',
  accent: '#1E5FC0',
  accentSoft: '#E6EEFB',
  accentMuted: '#8FB3E8',
  onAccent: '#FFFFFF',
  hero: '#12305C',
  heroInset: '#2D4870',
  onHero: '#FFFFFF',
  onHeroMuted: '#C9D8F2',
  success: '#17693A',
  successSoft: '#E1F3E7',
  successFill: '#2E9E5B',
  attention: '#8A4B00',
  attentionSoft: '#FDEDD3',
  danger: '#B3261E',
  dangerSoft: '#FCE9E7',
  toast: '#1F2937',
  errorToast: '#8C1D18',
  scrim: '#0D111999',
};

export type ColorName = keyof typeof LIGHT_COLORS;
type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#0D1119',
  surface: '#19212C',
  border: '#2A3544',
  controlBorder: '#6B788D',
  track: '#2A3544',
  text: '#EEF1F7',
  muted: '#A5B0C2',
  neutralSoft: '#2A3544',
  accent: '#8AB6FF',
  accentSoft: '#1C3050',
  accentMuted: '#3D5F96',
  onAccent: '#0B1B33',
  hero: '#16345F',
  heroInset: '#2D4870',
  onHero: '#FFFFFF',
  onHeroMuted: '#C9D8F2',
  success: '#6FD69A',
  successSoft: '#153323',
  successFill: '#6FD69A',
  attention: '#F5BE6B',
  attentionSoft: '#3A2A10',
  danger: '#FF9C92',
  dangerSoft: '#3F1D1B',
  toast: '#3A475B',
  errorToast: '#8C1D18',
  scrim: '#000000B3',
};

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;

/** Centres content in a column on a tablet or in a wide browser. */
export const CONTENT_COLUMN_STYLE = { width: '100%', maxWidth: 600, alignSelf: 'center' } as const;

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** `success` is for grants only, and `attention` for something the applicant has to do. */
export const TONES = {
  neutral: { foreground: 'muted', background: 'neutralSoft' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  attention: { foreground: 'attention', background: 'attentionSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;
