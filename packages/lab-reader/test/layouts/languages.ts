/** How reports in one language word and punctuate things. Each list holds variants to pick from. */
export interface Language {
  decimalMark: string;
  thousandsMarks: string[];
  between: string[];
  atMost: string[];
  atLeast: string[];
  /** Pairs of low and high. */
  flags: string[][];
  headings: Record<'name' | 'result' | 'earlier' | 'unit' | 'range' | 'flag' | 'method', string[]>;
  collected: string;
  born: string;
  date(year: string, month: string, day: string): string;
  comment: string;
}

function headings(...lists: string[]): Language['headings'] {
  const [name, result, earlier, unit, range, flag, method] = lists.map((list) => list.split('|'));
  return { name, result, earlier, unit, range, flag, method } as Language['headings'];
}

const pairs = (list: string) => list.split('|').map((pair) => pair.split(' '));

const CONTINENTAL = {
  decimalMark: ',',
  thousandsMarks: ['.', ''],
  date: (year: string, month: string, day: string) => `${day}/${month}/${year}`,
};

/** English, German, French, Spanish, Portuguese and Italian, the order of each test's names too. */
export const LANGUAGES: Language[] = [
  {
    decimalMark: '.',
    thousandsMarks: [',', ''],
    between: ['-', ' - ', '–', ' to '],
    atMost: ['<', '< ', '<=', 'Up to ', '< OR = '],
    atLeast: ['>', '> ', '>=', '> OR = '],
    flags: pairs('L H|Low High|LO HI|* *|(L) (H)'),
    headings: headings(
      'Test|Test Name|Investigation|Analyte|Component',
      'Result|Your Value|Observed Value|Current Result',
      'Previous|Previous Result|Last Value',
      'Unit|Units|UOM',
      'Reference Range|Normal Range|Bio. Ref. Interval|Reference',
      'Flag|Status',
      'Method',
    ),
    collected: 'Collected',
    born: 'Date of birth',
    date: (year, month, day) => `${month}/${day}/${year}`,
    comment: 'Values between 100 and 125 mg/dL should be confirmed within 3 months.',
  },
  {
    ...CONTINENTAL,
    between: ['-', ' - ', ' bis '],
    atMost: ['<', '< ', 'bis '],
    atLeast: ['>', '> ', 'ab '],
    flags: pairs('- +|L H|(-) (+)|* *'),
    headings: headings(
      'Untersuchung|Analyse|Parameter',
      'Ergebnis|Messwert|Resultat|Wert',
      'Vorwert|Vorbefund',
      'Einheit|Dim.',
      'Referenzbereich|Normwerte|Ref.-Bereich',
      'Bewertung|+/-',
      'Methode',
    ),
    collected: 'Entnahme',
    born: 'Geburtsdatum',
    date: (year, month, day) => `${day}.${month}.${year}`,
    comment: 'Bei hohem Risiko wird ein LDL unter 70 mg/dl angestrebt.',
  },
  {
    ...CONTINENTAL,
    thousandsMarks: [' ', ''],
    between: ['-', ' - ', ' à '],
    atMost: ['<', '< ', 'Inf. à '],
    atLeast: ['>', '> ', 'Sup. à '],
    flags: pairs('* *|- +|Bas Haut'),
    headings: headings(
      'Examen|Analyses',
      'Résultat|Résultats',
      'Antériorités|Résultat antérieur',
      'Unité|Unités',
      'Valeurs de référence|Normales|Intervalle de réf.',
      'Alerte',
      'Technique',
    ),
    collected: 'Prélevé le',
    born: 'Né(e) le',
    comment: 'Un LDL inférieur à 1,60 g/L est souhaitable sans facteur de risque.',
  },
  {
    ...CONTINENTAL,
    between: ['-', ' - ', ' a '],
    atMost: ['<', 'Hasta ', 'Menor de '],
    atLeast: ['>', 'Mayor de '],
    flags: pairs('* *|Bajo Alto|B A'),
    headings: headings(
      'Prueba|Determinación|Estudio',
      'Resultado',
      'Anterior|Resultado anterior',
      'Unidades|Unidad',
      'Valores de referencia|Rango|V.R.',
      'Estado',
      'Método',
    ),
    collected: 'Fecha de toma',
    born: 'Fecha de nacimiento',
    comment: 'Se recomienda repetir en 3 meses si la glucosa supera 110 mg/dL.',
  },
  {
    ...CONTINENTAL,
    between: [' a ', ' - '],
    atMost: ['<', 'Até ', 'Inferior a '],
    atLeast: ['>', 'Superior a '],
    flags: pairs('* *|Baixo Alto'),
    headings: headings(
      'Exame',
      'Resultado',
      'Anterior|Resultado anterior',
      'Unidade',
      'Valor de referência|Valores de referência',
      'Situação',
      'Método',
    ),
    collected: 'Data da coleta',
    born: 'Nascimento',
    comment: 'Valores entre 100 e 125 mg/dL pedem nova coleta em 30 dias.',
  },
  {
    ...CONTINENTAL,
    between: ['-', ' - ', ' ÷ '],
    atMost: ['<', 'Fino a ', 'inf. a '],
    atLeast: ['>', 'Oltre '],
    flags: pairs('* *|Basso Alto|< >'),
    headings: headings(
      'Esame|Analisi',
      'Risultato|Esito',
      'Precedente|Esito precedente',
      'Unità di misura|U.M.',
      'Valori di riferimento|Intervallo di rif.',
      'Note',
      'Metodo',
    ),
    collected: 'Data prelievo',
    born: 'Data di nascita',
    comment: 'Valori tra 100 e 125 mg/dL indicano alterata glicemia a digiuno.',
  },
];
