import type { ReportRow } from '../../src/report';
import { LANGUAGES, type Language } from './languages';
import type { Random } from './random';

/** Names by language (the first serves where there is only one), unit, limits and decimals. */
const TESTS: [string, string, number | null, number | null, number][] = [
  ['Hemoglobin|Hämoglobin|Hémoglobine|Hemoglobina|Hemoglobina|Emoglobina', 'g/dL', 12, 16, 1],
  ['Hematocrit|Hämatokrit|Hématocrite|Hematocrito|Hematócrito|Ematocrito', '%', 36, 46, 1],
  ['Platelet Count|Thrombozyten|Plaquettes|Plaquetas|Plaquetas|Piastrine', '/mm³', 150_000, 400_000, -3],
  ['White Blood Cell Count|Leukozyten|Leucocytes|Leucocitos|Leucócitos|Leucociti', '/µL', 4000, 10_000, -1],
  ['Red Blood Cell Count|Erythrozyten|Hématies|Hematíes|Hemácias|Eritrociti', '10^12/L', 4, 5.2, 2],
  [
    'Mean Corpuscular Volume|MCV|Volume globulaire moyen|Volumen corpuscular medio|VCM|Volume corpuscolare medio',
    'fL',
    80,
    100,
    1,
  ],
  ['Glucose, fasting|Glukose nüchtern|Glycémie à jeun|Glucosa|Glicose em jejum|Glicemia', 'mg/dL', 70, 99, 0],
  ['Eosinophils|Eosinophile|Eosinophiles|Eosinófilos|Eosinófilos|Eosinofili', '%', 1, 6, 0],
  ['Monocytes|Monozyten|Monocytes|Monocitos|Monócitos|Monociti', 'x10^9/L', 0.2, 0.8, 1],
  ['HbA1c', '%', 4, 5.6, 1],
  ['Creatinine|Kreatinin|Créatinine|Creatinina|Creatinina|Creatinina', 'mg/dL', 0.6, 1.2, 2],
  ['eGFR|eGFR (CKD-EPI)|DFG estimé|Filtrado glomerular|TFG estimada|eGFR', 'mL/min', 60, null, 0],
  ['Sodium|Natrium|Sodium|Sodio|Sódio|Sodio', 'mmol/L', 135, 145, 0],
  ['Potassium|Kalium|Potassium|Potasio|Potássio|Potassio', 'mmol/L', 3.5, 5.1, 1],
  [
    'Alkaline Phosphatase|Alkalische Phosphatase|Phosphatases alcalines|Fosfatasa alcalina|Fosfatase alcalina|Fosfatasi alcalina',
    'U/L',
    40,
    129,
    0,
  ],
  ['ALT (SGPT)|GPT (ALAT)|ALAT (SGPT)|ALT (GPT)|TGP (ALT)|ALT (GPT)', 'U/L', null, 41, 0],
  [
    'HDL Cholesterol|HDL-Cholesterin|Cholestérol HDL|Colesterol HDL|Colesterol HDL|Colesterolo HDL',
    'mg/dL',
    40,
    null,
    0,
  ],
  [
    'Triglycerides|Triglyceride|Triglycérides|Triglicéridos|Triglicerídeos|Trigliceridi',
    'mmol/L',
    null,
    1.7,
    2,
  ],
  [
    'C-Reactive Protein|CRP|Protéine C réactive|Proteína C reactiva|Proteína C reativa|Proteina C reattiva',
    'mg/L',
    null,
    5,
    1,
  ],
  ['Thyroid Stimulating Hormone|TSH basal|TSH|TSH|TSH|TSH', 'mIU/L', 0.27, 4.2, 3],
  ['Vitamin B12|Vitamin B12|Vitamine B12|Vitamina B12|Vitamina B12|Vitamina B12', 'pg/mL', 200, 900, 0],
  [
    '25-OH Vitamin D|Vitamin D (25-OH)|25 OH Vitamine D|Vitamina D 25 OH|Vitamina D (25 OH)|Vitamina D 25-OH',
    'ng/mL',
    30,
    100,
    1,
  ],
  ['CA 125', 'U/mL', null, 35, 1],
  ['INR', '', 0.8, 1.2, 2],
  ['Zorbulin Binding Factor', 'ng/mL', 5, 20, 1],
];

export type Answer = Pick<ReportRow, 'printedName' | 'value' | 'comparator' | 'unit' | 'refLow' | 'refHigh'>;

/** One result as a report prints it, with what a reader should make of it. */
export interface Sample {
  name: string;
  result: string;
  earlier: string;
  unit: string;
  range: string;
  flag: string;
  method: string;
  answer: Answer;
}

/** A report's worth of results, all in one house style. */
export function samplesOf(random: Random, language: Language, count: number): Sample[] {
  const [thousandsMark, between, atMost, atLeast] = [
    language.thousandsMarks,
    language.between,
    language.atMost,
    language.atLeast,
  ].map(random.pick);
  const [lowFlag = '', highFlag = ''] = random.chance(0.8) ? random.pick(language.flags) : [];
  const [open = '', close = ''] = random.pick(['', '', '()', '[]']);
  const [hematocrit, volume] = [random.between(34, 48), random.between(76, 104)];
  const related: Record<string, number> = {
    Hematocrit: hematocrit,
    'Mean Corpuscular Volume': volume,
    'Red Blood Cell Count': (10 * hematocrit) / volume,
  };

  return random
    .shuffle(TESTS)
    .slice(0, count)
    .map(([names, unit, refLow, refHigh, decimals]) => {
      const print = (number: number) =>
        number
          .toLocaleString('en-US', { minimumFractionDigits: Math.max(0, decimals) })
          .replace(/[.,]/g, (mark) => (mark === '.' ? language.decimalMark : (thousandsMark ?? '')));
      const [bottom, top] = [refLow ?? (refHigh ?? 0) / 3, refHigh ?? (refLow ?? 0) * 2];
      const margin = Math.min(0.2 * bottom, 0.3 * (top - bottom));
      const round = (number: number) =>
        Number((Math.round(number * 10 ** decimals) / 10 ** decimals).toPrecision(9));
      const draw = () => round(random.between(bottom - margin, top + margin));

      const side = refLow === null ? '<' : '>';
      const comparator = (refLow === null || refHigh === null) && random.chance(0.25) ? side : null;
      const value = comparator
        ? round(side === '<' ? bottom : top)
        : round(related[names.split('|')[0]!] ?? draw());
      const name = names.split('|')[LANGUAGES.indexOf(language)] ?? names;
      const oneSided = refLow === null ? atMost + print(top) : atLeast + print(bottom);
      const range = refLow === null || refHigh === null ? oneSided : print(refLow) + between + print(refHigh);
      return {
        name,
        unit,
        result: (comparator ?? '') + print(value),
        earlier: random.chance(0.8) ? print(draw()) : '',
        range: open + range + close,
        flag: (value < (refLow ?? 0) && lowFlag) || (value > (refHigh ?? Infinity) && highFlag) || '',
        method: random.pick(['ECLIA', 'Photometry', 'IFCC 37C', 'Indirect ISE', 'Turbidimetry']),
        answer: { printedName: name, value, comparator, unit, refLow, refHigh },
      };
    });
}
