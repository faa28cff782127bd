import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'children'> {
  children?: ReactNode;
}

/** The base of every control: a button role, pressed feedback and a disabled appearance. */
export function Touchable({ className, ...props }: TouchableProps): ReactNode {
  const isDimmed = props.disabled && !props['aria-busy'];
  return (
    <Pressable
      role="button"
      className={clsx(isDimmed ? 'opacity-40' : 'active:opacity-60', className)}
      {...props}
    />
  );
}
