export const queryKeys = {
  account: ['account'],
  cachedAccount: ['cachedAccount'],
  memory: ['memory'],
  products: ['products'],
  /** The prefix of `replyList` and of every reply's key. */
  replies: ['replies'],
  replyList: ['replies', 'list'],
  settings: ['settings'],
  vocabulary: ['vocabulary'],
};

export function getReplyQueryKey(replyId: string): string[] {
  return ['replies', 'detail', replyId];
}
