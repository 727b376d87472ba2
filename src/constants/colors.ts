export const LIGHT_COLORS = {
  background: '#FDF7EC',
  surface: '#FFFCF6',
  surfaceMuted: '#F8EDD8',
  text: '#40352D',
  textSecondary: '#74573F',
  border: '#40352D',
  borderMuted: '#9A846A',
  divider: '#EBDABB',
  primary: '#F8994F',
  primaryBorder: '#D9722A',
  onPrimary: '#33291F',
  mealAccent: '#9A4309',
  mealTint: '#FBDFC6',
  workoutAccent: '#35703C',
  workoutTint: '#DDEBCB',
  checkInAccent: '#2F628C',
  checkInTint: '#D6E6F2',
  tabBar: '#40352D',
  onTabBar: '#FDF7EC',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#1F1915',
  surface: '#2B231D',
  surfaceMuted: '#372D25',
  text: '#F8EEDD',
  textSecondary: '#CDB79E',
  border: '#85705C',
  borderMuted: '#85705C',
  divider: '#473A2F',
  mealAccent: '#FFB57A',
  mealTint: '#4F321C',
  workoutAccent: '#A5D69A',
  workoutTint: '#2B3D27',
  checkInAccent: '#9FCBEE',
  checkInTint: '#243746',
  tabBar: '#41352B',
  onTabBar: '#F8EEDD',
};

/** Each area has an `Accent` colour for text and icons, and a `Tint` colour behind them. */
export type Area = 'meal' | 'workout' | 'checkIn';
