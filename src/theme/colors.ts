/**
 * Every colour of the app, by role. tailwind.config.js turns each token into a class colour
 * (`accentFill` becomes `bg-accent-fill`), and useThemeColors gives the values to code.
 */
const COLOR_TOKENS = {
  background: { light: '#f9fafb', dark: '#030712' },
  surface: { light: '#ffffff', dark: '#111827' },
  /** Search field, message composer and neutral notice. */
  subtle: { light: '#f3f4f6', dark: '#1f2937' },
  /** Incoming bubble, progress track and skeleton. */
  neutral: { light: '#e5e7eb', dark: '#374151' },
  border: { light: '#e5e7eb', dark: '#374151' },
  /** Edge of a control: field underline, empty checkbox, track of a switch that is off. */
  outline: { light: '#8b929e', dark: '#6b7280' },
  backdrop: { light: '#00000080', dark: '#000000b3' },

  foreground: { light: '#111827', dark: '#f9fafb' },
  /** Replaces `muted` on `subtle` and `neutral`, where `muted` is under 4.5:1. */
  secondary: { light: '#4b5563', dark: '#d1d5db' },
  muted: { light: '#6b7280', dark: '#9ca3af' },
  /** Text and icons on a fill, a status colour or a gradient. */
  onFill: { light: '#ffffff', dark: '#ffffff' },

  accent: { light: '#2563eb', dark: '#60a5fa' },
  accentFill: { light: '#2563eb', dark: '#2563eb' },
  accentTint: { light: '#eff6ff', dark: '#172554' },
  accentBorder: { light: '#93c5fd', dark: '#2563eb' },
  activeTab: { light: '#047857', dark: '#34d399' },

  danger: { light: '#dc2626', dark: '#f87171' },
  dangerFill: { light: '#dc2626', dark: '#dc2626' },
  dangerTint: { light: '#fef2f2', dark: '#450a0a' },
  onDangerTint: { light: '#b91c1c', dark: '#fca5a5' },
  success: { light: '#047857', dark: '#34d399' },
  successTint: { light: '#ecfdf5', dark: '#022c22' },
  warning: { light: '#b45309', dark: '#fbbf24' },
  warningTint: { light: '#fffbeb', dark: '#451a03' },
  online: { light: '#16a34a', dark: '#22c55e' },
  progress: { light: '#10b981', dark: '#10b981' },

  statusPlanned: { light: '#4b5563', dark: '#64748b' },
  statusApplied: { light: '#2563eb', dark: '#2563eb' },
  statusScreening: { light: '#b45309', dark: '#b45309' },
  statusInterview: { light: '#7c3aed', dark: '#7c3aed' },
  statusOffer: { light: '#047857', dark: '#047857' },
  statusRejected: { light: '#b91c1c', dark: '#dc2626' },
  statusWithdrawn: { light: '#78716c', dark: '#78716c' },

  eventMeeting: { light: '#2563eb', dark: '#2563eb' },
  eventInterview: { light: '#7c3aed', dark: '#7c3aed' },
  eventMockInterview: { light: '#b45309', dark: '#b45309' },
  eventMentorship: { light: '#047857', dark: '#047857' },
  eventTask: { light: '#4b5563', dark: '#64748b' },

  avatarBlue: { light: '#dbeafe', dark: '#1e3a8a' },
  onAvatarBlue: { light: '#1e40af', dark: '#bfdbfe' },
  avatarGreen: { light: '#d1fae5', dark: '#064e3b' },
  onAvatarGreen: { light: '#047857', dark: '#a7f3d0' },
  avatarPurple: { light: '#f3e8ff', dark: '#581c87' },
  onAvatarPurple: { light: '#6b21a8', dark: '#e9d5ff' },
  avatarOrange: { light: '#ffedd5', dark: '#7c2d12' },
  onAvatarOrange: { light: '#9a3412', dark: '#fed7aa' },
  avatarPink: { light: '#fce7f3', dark: '#831843' },
  onAvatarPink: { light: '#9d174d', dark: '#fbcfe8' },

  clientGradientStart: { light: '#1e3a9f', dark: '#1e3a9f' },
  clientGradientEnd: { light: '#2f6fed', dark: '#2f6fed' },
  teamGradientStart: { light: '#065f46', dark: '#065f46' },
  teamGradientEnd: { light: '#05875f', dark: '#05875f' },
};

export type ColorToken = keyof typeof COLOR_TOKENS;
export type ThemeColors = Record<ColorToken, string>;

function resolveColors(colorScheme: 'light' | 'dark'): ThemeColors {
  const entries = Object.entries(COLOR_TOKENS).map(([token, pair]) => [token, pair[colorScheme]]);
  return Object.fromEntries(entries);
}

export const THEME_COLORS = { light: resolveColors('light'), dark: resolveColors('dark') };

export const AVATAR_COLORS = [
  { background: 'avatarBlue', text: 'onAvatarBlue' },
  { background: 'avatarGreen', text: 'onAvatarGreen' },
  { background: 'avatarPurple', text: 'onAvatarPurple' },
  { background: 'avatarOrange', text: 'onAvatarOrange' },
  { background: 'avatarPink', text: 'onAvatarPink' },
] as const;

/** Tinted backgrounds, each with the colour of the text and icons on it. */
export const TONE_COLORS = {
  info: { background: 'accentTint', text: 'accent' },
  success: { background: 'successTint', text: 'success' },
  warning: { background: 'warningTint', text: 'warning' },
  danger: { background: 'dangerTint', text: 'onDangerTint' },
  neutral: { background: 'subtle', text: 'secondary' },
} as const;

export type Tone = keyof typeof TONE_COLORS;

export const GRADIENT_COLORS = {
  client: { start: 'clientGradientStart', end: 'clientGradientEnd' },
  team: { start: 'teamGradientStart', end: 'teamGradientEnd' },
} as const;
