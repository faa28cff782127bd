import type { KeywordLists } from './keyword-lists.js';

export const en: KeywordLists = {
  numbers: `two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, fifteen, twenty, thirty,
    forty, fifty, hundred, thousand, million, billion, dozen, half, twice, percent, dollars, euros, pounds`,
  deadlines: `morning, noon, midday, lunchtime, afternoon, evening, tonight, midnight, weekend, minute,
    minutes, hour, hours, days, week, weeks, month, months, day after tomorrow, end of day, end of the day,
    end of the week, end of the month, end of the year, close of business, eod, eow, first thing, asap,
    as soon as possible, right away, immediately, shortly, soon`,
  apologies: `sorry, apology, apologies, apologize, apologise, excuse, forgive, pardon, regret, my bad,
    my fault, my mistake, our mistake`,
  feelings: `happy, glad, pleased, delighted, thrilled, excited, love, grateful, honored, honoured, proud,
    appreciate, hope, look forward, looking forward, can't wait, miss you, sad, sadly, unfortunately, afraid,
    disappointed, worried, frustrated, upset`,
  promises: `promise, guarantee, assure, assured, make sure, ensure, do my best, do our best, keep you posted,
    keep you updated, keep you informed, let you know, get back to you, follow up, be in touch, look into,
    take care of, happen again, make it up, refund, discount, free of charge`,
  versionLabels: `option, version, variant, alternative, draft, reply, formal, informal, casual, friendly,
    shorter, longer`,
};
