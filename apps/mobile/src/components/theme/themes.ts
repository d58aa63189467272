const lightColors = {
  page: '#F2F7F6',
  card: '#FFFFFF',
  track: '#E6EFEE',
  outline: '#D5E3E1',
  dashes: '#A9BFBC',
  text: '#12312F',
  textSecondary: '#4F6868',
  action: '#2D6A9F',
  actionTint: '#E1EEF7',
  onAction: '#FFFFFF',
  good: '#2A7048',
  goodTint: '#E6F3EB',
  caution: '#8F5200',
  cautionTint: '#FBEFD5',
  error: '#B3261E',
  errorTint: '#FBE9E7',
  info: '#0B6A89',
  infoTint: '#E0F1F6',
  highlight: '#6554C0',
  finished: '#EAF5EE',
  scrim: 'rgba(8, 20, 22, 0.55)',
  heroStart: '#2D6A9F',
  heroEnd: '#1F5685',
  onHero: '#FFFFFF',
  heroTrack: 'rgba(255, 255, 255, 0.24)',
  toast: '#12312F',
  onToast: '#FFFFFF',
  toastAction: '#9CCBF2',
  toastError: '#F2998F',
};

export type ColorName = keyof typeof lightColors;
type Colors = Readonly<Record<ColorName, string>>;

const darkColors: Colors = {
  ...lightColors,
  page: '#101A1C',
  card: '#172427',
  track: '#1F3033',
  outline: '#2C4144',
  dashes: '#466164',
  text: '#E4EEEE',
  textSecondary: '#9DB2B3',
  action: '#7FB8E6',
  actionTint: '#1D3447',
  onAction: '#0D1A22',
  good: '#6FCF97',
  goodTint: '#17302A',
  caution: '#E7B25C',
  cautionTint: '#33290F',
  error: '#F2998F',
  errorTint: '#3A1D1C',
  info: '#5CC4DD',
  infoTint: '#12303A',
  highlight: '#B3A5F0',
  finished: '#15292A',
  scrim: 'rgba(0, 0, 0, 0.55)',
  toast: '#2C4144',
};

export type Tone = 'neutral' | 'action' | 'good' | 'caution' | 'error' | 'info';

/** The colour in which a tone's text and icons are drawn. */
export function toneColor(tone: Tone): ColorName {
  return tone === 'neutral' ? 'textSecondary' : tone;
}

export interface Theme {
  readonly scheme: 'light' | 'dark';
  readonly colors: Colors;
  readonly tones: Readonly<Record<Tone, { readonly strong: string; readonly tint: string }>>;
  readonly shadow: { readonly boxShadow: string };
}

function buildTheme(scheme: Theme['scheme'], colors: Colors, shadowColor: string): Theme {
  return {
    scheme,
    colors,
    tones: {
      neutral: { strong: colors.textSecondary, tint: colors.track },
      action: { strong: colors.action, tint: colors.actionTint },
      good: { strong: colors.good, tint: colors.goodTint },
      caution: { strong: colors.caution, tint: colors.cautionTint },
      error: { strong: colors.error, tint: colors.errorTint },
      info: { strong: colors.info, tint: colors.infoTint },
    },
    shadow: { boxShadow: `0 4px 14px ${shadowColor}` },
  };
}

export const themes = {
  light: buildTheme('light', lightColors, 'rgba(18, 49, 47, 0.1)'),
  dark: buildTheme('dark', darkColors, 'rgba(0, 0, 0, 0.35)'),
} as const;
