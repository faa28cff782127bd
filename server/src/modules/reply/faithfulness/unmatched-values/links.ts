import * as linkify from 'linkifyjs';
import type { SearchableText } from '../tokens.js';

// A run of non-space characters with a dot before a letter, or with "://". Scanning only these keeps prose
// away from linkifyjs, which is slower than every other check together.
const LINK_CANDIDATE_PATTERN = /(?<!\S)\S*?(?:\.\p{L}|:\/\/)\S*/gu;

/**
 * Returns the links and email addresses of `reply` that `userTexts` lack. They are compared whole: by tokens,
 * "example.com" would be contained in "example.com.au".
 */
export function findAddedLinks(reply: SearchableText, userTexts: SearchableText[]): string[] {
  const replyLinks = new Set(findLinks(reply));
  if (replyLinks.size === 0) return [];

  const userLinks = new Set(userTexts.flatMap(findLinks));
  return [...replyLinks].filter((link) => !userLinks.has(link));
}

function findLinks({ text }: SearchableText): string[] {
  const linkCandidates = [...new Set(text.match(LINK_CANDIDATE_PATTERN))];
  return linkCandidates.flatMap((linkCandidate) => linkify.find(linkCandidate)).map((link) => link.value);
}
