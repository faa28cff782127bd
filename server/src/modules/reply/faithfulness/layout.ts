const LIST_MARKER_PATTERN = /^[ \t]*(?:[-*•–]|\d{1,2}[.)])[ \t]/gm;
// A single marker is more likely a value, as in the German date "3. Mai".
const MIN_LIST_ITEM_COUNT = 2;

export function countNonBlankLines(text: string): number {
  return text.split('\n').filter((line) => line.trim() !== '').length;
}

export function countListItems(text: string): number {
  const markerCount = text.match(LIST_MARKER_PATTERN)?.length ?? 0;
  return markerCount >= MIN_LIST_ITEM_COUNT ? markerCount : 0;
}

export function removeListMarkers(text: string): string {
  return countListItems(text) > 0 ? text.replace(LIST_MARKER_PATTERN, '') : text;
}
