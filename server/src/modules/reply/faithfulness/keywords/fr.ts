import type { KeywordLists } from './keyword-lists.js';

export const fr: KeywordLists = {
  numbers: `deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze, quinze, vingt, trente,
    quarante, cinquante, cent, mille, million, millions, douzaine, demi, demie, moitié, pour cent, euros`,
  deadlines: `matin, matinée, midi, après-midi, soir, soirée, minuit, week-end, minute, minutes, heure, heures,
    jours, semaine, semaines, mois, fin de journée, fin de semaine, fin du mois, au plus tard, au plus vite,
    dès que possible, plus brefs délais, tout de suite, immédiatement, sous peu, bientôt`,
  apologies: `désolé, désolée, désolés, navré, navrée, navrés, pardon, pardonnez, excuse, excuses, excuser,
    excusez, regrette, regrettons, ma faute`,
  feelings: `heureux, heureuse, content, contente, ravi, ravie, ravis, enchanté, enchantée, plaisir, hâte,
    réjouis, adore, reconnaissant, reconnaissante, fier, fière, espère, triste, dommage, malheureusement,
    déçu, déçue, inquiet, inquiète`,
  promises: `promets, promis, garantis, garantissons, assure, m'engage, sans faute, de mon mieux, au courant,
    tiens informé, tiendrai, reviens vers, reviendrai, m'en occupe, reproduira, remboursement, remise,
    gratuitement`,
  versionLabels: `option, version, variante, alternative, proposition, réponse, formel`,
};
