import colors from './colors.json';

export const LIGHT_COLORS = { ...colors.light, ...colors.fixed };
export const DARK_COLORS = { ...colors.dark, ...colors.fixed };

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

export const PAGE_PADDING = 16;
export const MAX_FORM_WIDTH = 640;
export const MEDIUM_LAYOUT_MIN_WIDTH = 600;
export const EXPANDED_LAYOUT_MIN_WIDTH = 1008;
