import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const VARIANT_CLASSES = {
  message: 'rounded-card rounded-bl-tail bg-surface-raised px-4 py-3',
  gist: 'rounded-card rounded-br-tail border border-dashed border-outline px-4 py-[11px]',
  reply: 'rounded-bubble rounded-br-tail bg-accent px-5 py-[18px]',
  pending: 'rounded-bubble rounded-br-tail bg-accent-soft px-5 py-[18px]',
};

interface BubbleProps extends ViewProps {
  variant: keyof typeof VARIANT_CLASSES;
}

export function Bubble({ variant, className, ...props }: BubbleProps): ReactNode {
  return <View className={clsx(VARIANT_CLASSES[variant], className)} {...props} />;
}
