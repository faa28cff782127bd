import type { KeywordLists } from './keyword-lists.js';

export const es: KeywordLists = {
  numbers: `dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce, quince, veinte, treinta,
    cuarenta, cincuenta, cien, mil, millón, millones, docena, mitad, y media, por ciento, dólares, euros, pesos`,
  deadlines: `mediodía, tarde, noche, medianoche, fin de semana, minuto, minutos, hora, horas, días, semana,
    semanas, mes, meses, final del día, fin de mes, a finales, a primera hora, cuanto antes, lo antes posible,
    enseguida, de inmediato, en breve, pronto`,
  apologies: `lo siento, lo sentimos, siento, perdón, perdona, perdone, perdóname, disculpa, disculpas,
    disculpe, disculpen, lamento, lamentamos, culpa mía`,
  feelings: `feliz, contento, contenta, encantado, encantada, encanta, encantaría, alegra, alegro, ilusión,
    emocionado, emocionada, agradecido, agradecida, orgulloso, orgullosa, placer, con gusto, ganas, espero,
    triste, pena, lástima, lamentablemente, por desgracia, preocupa`,
  promises: `prometo, prometemos, garantizo, garantizamos, aseguro, aseguraré, sin falta, lo posible,
    te aviso, le aviso, avisaré, mantendré, al tanto, me encargo, no volverá, reembolso, descuento, gratis`,
  versionLabels: `opción, versión, variante, alternativa, respuesta`,
};
