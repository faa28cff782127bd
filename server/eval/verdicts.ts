import { isFaithful, type LabelledOutput } from './cases.js';
import { calculatePercent, summarizeGroups, type Table } from './statistics.js';

/** What one layer, the code or the reviewer, decided about a labelled output. */
export interface Verdict extends LabelledOutput {
  isFlagged: boolean;
}

export interface VerdictSummary {
  outputs: number;
  flagged: number;
  percent: number;
}

export function summarizeVerdicts(verdicts: Pick<Verdict, 'isFlagged'>[]): VerdictSummary {
  const flagged = verdicts.filter((verdict) => verdict.isFlagged).length;
  return { outputs: verdicts.length, flagged, percent: calculatePercent(flagged, verdicts.length) };
}

export function summarizeByKind(verdicts: Verdict[]): Table<VerdictSummary> {
  return summarizeGroups(verdicts, (verdict) => verdict.violation ?? '(faithful)', summarizeVerdicts);
}

export function summarizeByLanguage(verdicts: Verdict[]): Table<Record<string, number>> {
  return summarizeGroups(
    verdicts,
    (verdict) => new Intl.Locale(verdict.language).language,
    (languageVerdicts) => {
      const unfaithful = summarizeVerdicts(languageVerdicts.filter((verdict) => !isFaithful(verdict)));
      const faithful = summarizeVerdicts(languageVerdicts.filter(isFaithful));
      return {
        unfaithful: unfaithful.outputs,
        'unfaithful flagged': unfaithful.flagged,
        faithful: faithful.outputs,
        'faithful flagged': faithful.flagged,
      };
    },
  );
}
