/** Every colour by the role that it plays, so that no role can lack a value for either scheme. */
const COLOR_ROLES = {
  page: { light: '#F2F7F6', dark: '#101A1C' },
  card: { light: '#FFFFFF', dark: '#172427' },
  track: { light: '#E6EFEE', dark: '#1F3033' },
  outline: { light: '#D5E3E1', dark: '#2C4144' },
  dashes: { light: '#A9BFBC', dark: '#466164' },
  text: { light: '#12312F', dark: '#E4EEEE' },
  textSecondary: { light: '#4F6868', dark: '#9DB2B3' },
  action: { light: '#2D6A9F', dark: '#7FB8E6' },
  actionTint: { light: '#E1EEF7', dark: '#1D3447' },
  onAction: { light: '#FFFFFF', dark: '#0D1A22' },
  good: { light: '#2A7048', dark: '#6FCF97' },
  goodTint: { light: '#E6F3EB', dark: '#17302A' },
  caution: { light: '#8F5200', dark: '#E7B25C' },
  cautionTint: { light: '#FBEFD5', dark: '#33290F' },
  error: { light: '#B3261E', dark: '#F2998F' },
  errorTint: { light: '#FBE9E7', dark: '#3A1D1C' },
  info: { light: '#0B6A89', dark: '#5CC4DD' },
  infoTint: { light: '#E0F1F6', dark: '#12303A' },
  highlight: { light: '#6554C0', dark: '#B3A5F0' },
  finished: { light: '#EAF5EE', dark: '#15292A' },
  scrim: { light: 'rgba(8, 20, 22, 0.55)', dark: 'rgba(0, 0, 0, 0.55)' },
  heroStart: { light: '#2D6A9F', dark: '#2D6A9F' },
  heroEnd: { light: '#1F5685', dark: '#1F5685' },
  onHero: { light: '#FFFFFF', dark: '#FFFFFF' },
  heroTrack: { light: 'rgba(255, 255, 255, 0.24)', dark: 'rgba(255, 255, 255, 0.24)' },
  toast: { light: '#12312F', dark: '#2C4144' },
  onToast: { light: '#FFFFFF', dark: '#FFFFFF' },
  toastAction: { light: '#9CCBF2', dark: '#9CCBF2' },
  toastError: { light: '#F2998F', dark: '#F2998F' },
  shadow: { light: 'rgba(18, 49, 47, 0.1)', dark: 'rgba(0, 0, 0, 0.35)' },
};

export type ColorName = keyof typeof COLOR_ROLES;
type Colors = Readonly<Record<ColorName, string>>;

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

function themeIn(scheme: Theme['scheme']): Theme {
  const roles = Object.entries(COLOR_ROLES).map(([role, values]) => [role, values[scheme]]);
  const colors = Object.fromEntries(roles) as Colors;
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
    shadow: { boxShadow: `0 4px 14px ${colors.shadow}` },
  };
}

export const themes = { light: themeIn('light'), dark: themeIn('dark') } as const;
