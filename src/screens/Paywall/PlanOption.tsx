import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getWeeklyPrice, type Product } from '@/domain/products';
import { formatPeriod, formatPrice } from '@/utils/format';

interface PlanOptionProps {
  product: Product;
  isBestValue: boolean;
  isSelected: boolean;
  disabled: boolean;
  onSelect(): void;
}

export function PlanOption({
  product,
  isBestValue,
  isSelected,
  disabled,
  onSelect,
}: PlanOptionProps): ReactNode {
  const { period, price, currencyCode } = product;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      className={clsx(
        'flex-row items-center gap-3 rounded-card',
        isSelected
          ? 'border-2 border-accent bg-accent-soft p-[13px]'
          : 'border border-border bg-surface p-3.5',
      )}
      onPress={onSelect}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'accent-text' : 'muted'}
        size={24}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text className="font-semibold">{formatPeriod(period)}</Text>
            {isBestValue && <Badge label="Best value" color="success" />}
          </View>
          <Text variant="caption" color="muted">
            {period === 'week'
              ? 'Billed every week'
              : `${formatPrice(getWeeklyPrice(product), currencyCode)} a week`}
          </Text>
        </View>
        <Text variant="input" className="font-semibold">
          {formatPrice(price, currencyCode)}
        </Text>
      </View>
    </Touchable>
  );
}
