import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { type TextInputProps, View } from 'react-native';

import { Input } from '@/components/Input';

interface TextAreaProps extends TextInputProps {
  isInvalid: boolean;
  counter?: ReactNode;
}

/** Fills the height that the keyboard leaves, and scrolls its text inside that height. */
export function TextArea({ isInvalid, counter, className, ...props }: TextAreaProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-border';

  return (
    <View
      className={clsx(
        'min-h-28 grow gap-1 rounded-card border bg-surface py-3.5',
        isInvalid ? 'border-danger' : validBorderClass,
        className,
      )}
    >
      <View className="min-h-12 grow">
        <Input
          multiline
          textAlignVertical="top"
          className="absolute inset-0 px-4 py-0 text-input"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...props}
        />
      </View>
      {counter}
    </View>
  );
}
