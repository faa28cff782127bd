import type { KeywordLists } from './keyword-lists.js';

export const de: KeywordLists = {
  numbers: `eins, zwei, drei, vier, fünf, sechs, sieben, acht, neun, zehn, elf, zwölf, fünfzehn, zwanzig,
    dreißig, vierzig, fünfzig, hundert, tausend, Million, Millionen, Dutzend, halb, Hälfte, Prozent, Euro`,
  deadlines: `früh, morgens, Vormittag, vormittags, Mittag, mittags, Nachmittag, nachmittags, Abend, abends,
    Mitternacht, Feierabend, Wochenende, Minute, Minuten, Stunde, Stunden, Tage, Tagen, Woche, Wochen, Monat,
    Monate, Monaten, Ende der Woche, Ende des Monats, Monatsende, Jahresende, spätestens, sofort, umgehend,
    schnellstmöglich, zeitnah, in Kürze, bald`,
  apologies: `Entschuldigung, entschuldige, entschuldigen, entschuldigt, leid, sorry, Verzeihung, verzeih,
    verzeihen, bedaure, bedauere, bedauern, mein Fehler, unser Fehler`,
  feelings: `freue, freuen, freut, gefreut, Freude, froh, glücklich, begeistert, gespannt, dankbar, stolz,
    schätze, hoffe, hoffen, traurig, schade, leider, enttäuscht, besorgt, verärgert`,
  promises: `verspreche, versprechen, versprochen, garantiere, garantieren, garantiert, versichere,
    mein Bestes, melde mich, melde ich mich, melden uns, Bescheid, auf dem Laufenden, kümmere, kümmern,
    nicht wieder vor, nicht wieder vorkommen, Erstattung, Rabatt, kostenlos`,
  versionLabels: `Option, Version, Variante, Alternative, Vorschlag, Antwort, formell, förmlich, locker`,
};
