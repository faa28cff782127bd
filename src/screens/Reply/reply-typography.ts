const MAX_LARGE_TEXT_LENGTH = 280;

export function getReplyTextVariant(replyText: string): 'reply' | 'input' {
  return replyText.length > MAX_LARGE_TEXT_LENGTH ? 'input' : 'reply';
}
