import type { KeywordLists } from './keyword-lists.js';

export const pl: KeywordLists = {
  numbers: `dwa, dwie, dwóch, trzy, trzech, cztery, czterech, pięć, pięciu, sześć, sześciu, siedem, siedmiu,
    osiem, ośmiu, dziewięć, dziesięć, dziesięciu, jedenaście, dwanaście, piętnaście, dwadzieścia, trzydzieści,
    sto, tysiąc, tysiące, tysięcy, milion, pół, wpół, połowa, procent, zł, złotych, euro`,
  deadlines: `poniedziałku, wtorku, środę, środy, czwartku, piątku, sobotę, soboty, niedzielę, niedzieli, dziś,
    jutra, rano, południe, południa, południu, wieczorem, wieczora, weekend, minut, minuty, godzin, godzinę,
    godziny, dni, tydzień, tygodnia, tygodnie, tygodni, miesiąc, miesiąca, końca dnia, końca tygodnia,
    końca miesiąca, najpóźniej, jak najszybciej, natychmiast, od razu, niezwłocznie, wkrótce`,
  apologies: `przepraszam, przepraszamy, przeprosiny, wybacz, wybaczyć, przykro, sorry, żałuję, moja wina,
    mój błąd`,
  feelings: `cieszę, cieszymy, cieszy, miło, radością, przyjemnością, zachwycony, zachwycona, wdzięczny,
    wdzięczna, dumny, dumna, doczekać, nadzieję, smutno, szkoda, niestety, martwię, rozczarowany, rozczarowana`,
  promises: `obiecuję, obiecujemy, gwarantuję, gwarantujemy, zapewniam, na pewno, postaram się, dopilnuję,
    dam znać, damy znać, odezwę się, poinformuję, na bieżąco, zajmę się, nie powtórzy, zwrot, rabat, gratis`,
  versionLabels: `opcja, wersja, wariant, propozycja, odpowiedź, formalnie, nieformalnie`,
};
