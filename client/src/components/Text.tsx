import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

// Large type scales less than body text, as it does in both systems' own text styles.
const VARIANTS = {
  hero: { className: 'font-display text-[46px]', leading: 'leading-[50px]', maxScale: 1.2 },
  headline: { className: 'font-display text-[32px]', leading: 'leading-[38px]', maxScale: 1.3 },
  number: { className: 'font-display text-[24px]', leading: 'leading-[29px]', maxScale: 1.5 },
  title: { className: 'font-bold text-[28px] tracking-[-0.6px]', leading: 'leading-[34px]', maxScale: 1.4 },
  heading: { className: 'font-bold text-[21px] tracking-[-0.3px]', leading: 'leading-[27px]', maxScale: 1.6 },
  subheading: { className: 'font-bold text-[16px]', leading: 'leading-[22px]', maxScale: 1.8 },
  strong: { className: 'font-semibold text-[15px]', leading: 'leading-[21px]', maxScale: 2 },
  body: { className: 'font-regular text-[15px]', leading: 'leading-[21px]', maxScale: 2 },
  label: { className: 'font-semibold text-[13px]', leading: 'leading-[18px]', maxScale: 2 },
  caption: { className: 'font-regular text-[13px]', leading: 'leading-[18px]', maxScale: 2 },
  tag: { className: 'font-semibold text-[11px]', leading: 'leading-[15px]', maxScale: 2 },
};

const TONE_CLASS_NAMES = {
  foreground: 'text-foreground',
  background: 'text-background',
  muted: 'text-muted',
  accent: 'text-accent',
  warning: 'text-warning',
  danger: 'text-danger',
  'on-primary': 'text-on-primary',
};

/** The colour tokens that text and icons can take. */
export type Tone = keyof typeof TONE_CLASS_NAMES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'foreground', className, ...textProps }: TextProps) {
  const { className: fontClassName, leading, maxScale } = VARIANTS[variant];
  // iOS shrinks fitted text to 4 pt when pixel rounding makes its frame shorter than a fixed line height.
  const lineHeightClassName = !textProps.adjustsFontSizeToFit && leading;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={clsx(fontClassName, lineHeightClassName, TONE_CLASS_NAMES[tone], className)}
      {...textProps}
    />
  );
}
