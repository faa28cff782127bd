import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';

import { Bubble } from '@/components/Bubble';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const COLLAPSED_LINE_COUNT = 4;

interface InputBubblesProps {
  capturedText: string | null;
  gist: string;
  canOpenGist: boolean;
  onOpenGist(): void;
}

export function InputBubbles({ capturedText, gist, canOpenGist, onOpenGist }: InputBubblesProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      {capturedText !== null && (
        <Touchable
          aria-expanded={isExpanded}
          accessibilityHint="Their message"
          className="max-w-[88%] self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Bubble variant="message">
            <Text variant="label" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
              {capturedText.trim()}
            </Text>
          </Bubble>
        </Touchable>
      )}
      {/* Not a Touchable, because the gist must stay legible while it is disabled. */}
      <Pressable
        role="button"
        accessibilityHint="Changes what you typed"
        disabled={!canOpenGist}
        className="max-w-[88%] self-end active:opacity-60"
        onPress={onOpenGist}
      >
        <Bubble variant="gist">
          <Text variant="label" color="muted" numberOfLines={COLLAPSED_LINE_COUNT}>
            {gist}
          </Text>
        </Bubble>
      </Pressable>
    </>
  );
}
