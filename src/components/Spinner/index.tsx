import type { ReactNode } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import type { ColorToken } from '@/styles/colors';
import { useColors } from '@/styles/use-colors';

interface SpinnerProps extends ActivityIndicatorProps {
  color?: ColorToken;
}

export function Spinner({ color = 'accent-text', ...props }: SpinnerProps): ReactNode {
  const colors = useColors();
  return <ActivityIndicator color={colors[color]} {...props} />;
}
