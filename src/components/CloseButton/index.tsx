import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import type { TouchableProps } from '@/components/Touchable';

export function CloseButton(props: TouchableProps): ReactNode {
  return <IconButton label="Close" icon="close" variant="neutral" size={34} iconSize={20} {...props} />;
}
