import { type ReactNode, useState } from 'react';

import { Bubble } from '@/components/Bubble';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { hasInvalidMessage, type Reply } from '@/domain/reply';
import { collapseWhitespace, isBlank } from '@/domain/text';

interface CapturedMessageProps {
  reply: Reply;
  onEdit(): void;
}

export function CapturedMessage({ reply, onEdit }: CapturedMessageProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { capturedText } = reply;
  if (capturedText === null) return null;

  const editButton = (
    <TextButton label="Edit message" icon="create-outline" className="-my-2 self-start" onPress={onEdit} />
  );
  if (hasInvalidMessage(reply)) {
    return (
      <>
        <Notice message={isBlank(capturedText) ? 'Their message is empty.' : 'Their message is too long.'} />
        {editButton}
      </>
    );
  }
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint="Their message"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Bubble variant="message" className="flex-row gap-2">
          <Text variant="label" numberOfLines={isExpanded ? undefined : 1} className="flex-1">
            {isExpanded ? capturedText.trim() : collapseWhitespace(capturedText)}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </Bubble>
      </Touchable>
      {isExpanded && reply.status === 'draft' && editButton}
    </>
  );
}
