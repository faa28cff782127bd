import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/styles/use-colors';

/** A text input with the theme's colours. Its container draws the border and background. */
export function Input({ className, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      className={clsx('text-foreground', className)}
      placeholderTextColor={colors.muted}
      cursorColor={colors['accent-text']}
      selectionHandleColor={colors['accent-text']}
      {...props}
    />
  );
}
