import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { SoftColor } from '@/styles/soft-backgrounds';

interface StatusCardProps {
  icon: IconName;
  color: SoftColor;
  title: string;
  message: string;
}

export function StatusCard({ icon, color, title, message }: StatusCardProps): ReactNode {
  return (
    <Card className="items-center gap-1 px-5 py-6">
      <IconBadge icon={icon} color={color} />
      <Text variant="input" className="pt-2 text-center font-semibold">
        {title}
      </Text>
      <Text variant="label" color="muted" className="text-center">
        {message}
      </Text>
    </Card>
  );
}
