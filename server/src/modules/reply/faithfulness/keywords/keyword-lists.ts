/**
 * The keywords of one language. Each list is comma-separated and matched by whole tokens, whatever the case,
 * so it names every inflected form. Calendar names come from Intl; `deadlines` adds the forms that Intl lacks.
 */
export interface KeywordLists {
  numbers: string;
  deadlines: string;
  apologies: string;
  feelings: string;
  promises: string;
  /** Words with which a model labels one of several versions, as in "Option 2:". */
  versionLabels: string;
}
