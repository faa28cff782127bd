import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/styles/font-scale';

const VARIANT_CLASSES = {
  timer: 'font-display text-timer tracking-[-1.5px]',
  hero: 'font-display text-hero tracking-[-0.8px]',
  title: 'font-display text-title tracking-[-0.6px]',
  heading: 'font-display text-heading tracking-[-0.3px]',
  subheading: 'font-display text-subheading',
  reply: 'text-reply',
  input: 'text-input',
  body: 'text-body',
  label: 'text-label',
  caption: 'text-caption',
  badge: 'text-badge',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  background: 'text-background',
  muted: 'text-muted',
  'accent-text': 'text-accent-text',
  'on-fill': 'text-on-fill',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

export function Text({ variant = 'body', color = 'foreground', className, ...props }: TextProps): ReactNode {
  const isDisplayFont = VARIANT_CLASSES[variant].includes('font-display');
  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], COLOR_CLASSES[color], className)}
      maxFontSizeMultiplier={isDisplayFont ? MAX_COMPACT_FONT_SCALE : undefined}
      {...props}
    />
  );
}
