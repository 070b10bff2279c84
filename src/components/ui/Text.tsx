import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  title: 'text-[28px] font-bold leading-[34px] tracking-tight',
  section: 'text-[20px] font-semibold leading-[26px]',
  strong: 'text-[16px] font-semibold leading-[22px]',
  body: 'text-[16px] leading-[22px]',
  label: 'text-[14px] font-medium leading-[19px]',
  secondary: 'text-[14px] leading-[19px]',
  caption: 'text-[12px] leading-[16px]',
};

const COLOR_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  background: 'text-background',
  accent: 'text-accent',
  danger: 'text-danger',
  success: 'text-success',
  white: 'text-white',
  'on-highlight': 'text-on-highlight',
  'on-black-secondary': 'text-on-black-secondary',
  'on-black-accent': 'text-on-black-accent',
};

/** Headings grow less than body text, as they do in the systems' own text styles. */
export const MAX_FONT_SCALES = { title: 1.5, section: 1.7 };

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  /** Defaults to `secondary` for the secondary and caption variants, otherwise `primary`. */
  color?: TextColor;
};

export function Text({ variant = 'body', color, className = '', ...props }: TextProps) {
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'secondary' : 'primary';
  const isHeading = variant === 'title' || variant === 'section';
  // A right-to-left name would otherwise sit at the far edge, away from its subtitle.
  const alignClassName = props.numberOfLines ? 'text-left' : '';
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color ?? defaultColor]} ${alignClassName} ${className}`}
      maxFontSizeMultiplier={isHeading ? MAX_FONT_SCALES[variant] : undefined}
      {...props}
    />
  );
}
