import type { KeywordLists } from './keyword-lists.js';

export const pt: KeywordLists = {
  numbers: `dois, duas, três, quatro, cinco, seis, sete, oito, nove, dez, onze, doze, quinze, vinte, trinta,
    quarenta, cinquenta, cem, mil, milhão, milhões, dúzia, metade, meia, por cento, reais, euros`,
  deadlines: `segunda, terça, quarta, quinta, sexta, manhã, meio-dia, tarde, noite, meia-noite, fim de semana,
    minuto, minutos, hora, horas, dias, semana, semanas, mês, meses, fim do dia, final do dia, fim do mês,
    o quanto antes, o mais rápido possível, imediatamente, em breve`,
  apologies: `desculpa, desculpas, desculpe, desculpem, perdão, perdoe, sinto muito, sentimos muito, lamento,
    lamentamos, foi mal, culpa minha`,
  feelings: `feliz, felizes, contente, animado, animada, ansioso, ansiosa, empolgado, empolgada, adoro, adorei,
    adoraria, prazer, grato, grata, orgulho, espero, triste, pena, infelizmente, preocupado, preocupada`,
  promises: `prometo, prometemos, garanto, garantimos, asseguro, sem falta, o possível, aviso, avisarei,
    mantenho, manterei, dou retorno, pode deixar, não vai se repetir, reembolso, desconto, grátis`,
  versionLabels: `opção, versão, variante, alternativa, resposta`,
};
