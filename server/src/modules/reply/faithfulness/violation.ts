import type { ReviewViolationKind } from './output.schemas.js';

/** The retry sends these names to the model without a glossary, so each must explain itself. */
export type ViolationKind =
  | ReviewViolationKind
  | 'both_reply_and_question'
  | 'neither_reply_nor_question'
  | 'question_not_allowed'
  | 'question_too_long'
  | 'placeholder'
  | 'multiple_versions'
  | 'wrapping_quotes'
  | 'markdown_emphasis'
  | 'escaped_line_break'
  | 'reasoning_tag'
  | 'not_shorter'
  | 'line_breaks_lost'
  | 'list_markers_lost'
  | 'unsupported_value';

export interface Violation {
  kind: ViolationKind;
  /** The offending text. Absent when the violation concerns the whole output. */
  excerpt?: string;
}
