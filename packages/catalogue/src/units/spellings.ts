/** One side of a unit: `size` times the base quantity. */
export interface UnitPart {
  readonly symbol: string;
  readonly base: string;
  readonly size: number;
}

/** Symbol, base, size, and spellings in lower case with `u` for micro and no dots. */
type Spelling = readonly [string, string, number, string];

function bySpelling(rows: readonly Spelling[]): ReadonlyMap<string, UnitPart> {
  return new Map(
    rows.flatMap(([symbol, base, size, spellings]) =>
      spellings.split(' ').map((spelling): [string, UnitPart] => [spelling, { symbol, base, size }]),
    ),
  );
}

/** What stands before the slash. */
export const AMOUNTS = bySpelling([
  ['g', 'g', 1, 'g gm gms gr gram grams г'],
  ['mg', 'g', 1e-3, 'mg mgs mgm мг'],
  ['µg', 'g', 1e-6, 'ug mcg ugm ugr ugram ugrams мкг'],
  ['ng', 'g', 1e-9, 'ng nanog нг'],
  ['pg', 'g', 1e-12, 'pg picog пг'],
  ['mol', 'mol', 1, 'mol'],
  ['mmol', 'mol', 1e-3, 'mmol mmols mmole mmoles ммоль'],
  ['µmol', 'mol', 1e-6, 'umol mcmol umole umoles мкмоль'],
  ['nmol', 'mol', 1e-9, 'nmol nanomol нмоль'],
  ['pmol', 'mol', 1e-12, 'pmol picomol пмоль'],
  ['mEq', 'Eq', 1e-3, 'meq mval'],
  ['mOsm', 'mol', 1e-3, 'mosm mosmol'],
  ['U', 'U', 1, 'u unit units unidades unites e ед'],
  ['kU', 'U', 1e3, 'ku kua kunits'],
  ['mU', 'U', 1e-3, 'mu munit munits'],
  ['µU', 'U', 1e-6, 'uu mcu'],
  ['IU', 'U', 1, 'iu ui ie intunit intunits'],
  ['kIU', 'U', 1e3, 'kiu kui kie'],
  ['mIU', 'U', 1e-3, 'miu mui mie'],
  ['µIU', 'U', 1e-6, 'uiu uui uie mciu mcui'],
  ['µkat', 'U', 60, 'ukat'],
  ['nkat', 'U', 0.06, 'nkat'],
  ['AU', 'U', 1, 'au ua ru'],
  ['EU', 'EU', 1, 'eu ehrlich'],
  ['GPL', 'U', 1, 'gpl gplu'],
  ['MPL', 'U', 1, 'mpl mplu'],
  ['copies', 'copies', 1, 'copies copias kopien'],
  ['L', 'L', 1, 'l'],
  ['mL', 'L', 1e-3, 'ml'],
  ['', 'count', 1, ' cells cell cel celulas cellules cellule zellen ery leu leuko wbc rbc'],
  ['10^3', 'count', 1e3, 'k th thou thous thousand thousands thsd tsd mil mila miles bin tys 1000'],
  ['lakh', 'count', 1e5, 'lakh lakhs lac lacs'],
  ['10^6', 'count', 1e6, 'm mill mili milli million millions mio mln millones milhoes milioni milyon'],
  ['10^9', 'count', 1e9, 'giga gpt bil billion'],
  ['10^12', 'count', 1e12, 't tera tpt tril trillion'],
]);

/** What stands after the slash. */
export const DIVISORS = bySpelling([
  ['L', 'L', 1, 'l lt ltr lit litre liter litro л'],
  ['dL', 'L', 0.1, 'dl 100ml дл'],
  ['mL', 'L', 1e-3, 'ml cc мл'],
  ['µL', 'L', 1e-6, 'ul mcl mm3 cumm cmm mmc cubicmm uliter ulitre'],
  ['nL', 'L', 1e-9, 'nl'],
  ['pL', 'L', 1e-12, 'pl'],
  ['kg', 'g', 1e3, 'kg kgh2o'],
  ['g', 'g', 1, 'g gm ghb gmhb'],
  ['mg', 'g', 1e-3, 'mg'],
  ['mol', 'mol', 1, 'mol molhb'],
  ['mmol', 'mol', 1e-3, 'mmol'],
  ['24h', 'day', 1, '24h 24hr 24hrs 24hour 24hours 24horas 24ore 24std 24saat d day dia die tag jour gun'],
  ['min', 'day', 1 / 1440, 'min mn minute minuto dk dak'],
  ['hpf', 'hpf', 1, 'hpf campo champ gf gesichtsfeld saha'],
  ['lpf', 'lpf', 1, 'lpf'],
]);

/** Units that are not an amount over a divisor. */
export const WHOLE_UNITS = bySpelling([
  [
    '%',
    '%',
    1,
    '% percent vol% %hb %totalhb %oftotalhgb %oftotalhb %oftotal %ngsp %dcct rel% %bywt %activity %ofnormal',
  ],
  ['/100 WBC', '%', 1, '/100wbc /100wbcs /100leuk /100leu /100leucocitos /100cells'],
  ['/µL', 'count/L', 1e6, 'cumm cmm mm3 ul'],
  ['/hpf', 'count/hpf', 1, 'hpf p/campo porcampo'],
  ['‰', '%', 0.1, '‰ promille /1000ery'],
  ['fL', 'L', 1e-15, 'fl f/l фл um3 u3 cuum cuu cumicron femtoliter femtolitre femtolitres'],
  ['mL', 'L', 1e-3, 'ml'],
  ['pg', 'g', 1e-12, 'pg pg/cell pg/ery pgm pgms picogram picograms uug пг'],
  ['fmol', 'mol', 1e-15, 'fmol'],
  ['s', 's', 1, 's sec secs second seconds sek sekunden secondes seg segundos secondi sn saniye'],
  ['min', 's', 60, 'min mins minutes minutos minuti'],
  ['mmHg', 'mmHg', 1, 'mmhg'],
  ['kPa', 'kPa', 1, 'kpa'],
  ['ng/mL/h', 'ng/mL/h', 1, 'ng/ml/h ng/ml/hr ng/ml/hour ug/l/h'],
  ['µkat/L', 'U/L', 60, 'umol/s/l umol/sl umol/ls umol/l/s'],
  ['GPL/mL', 'U/L', 1e3, 'gpl gplu gplunits'],
  ['MPL/mL', 'U/L', 1e3, 'mpl mplu mplunits'],
  ['ratio', 'ratio', 1, 'ratio'],
  ['index', 'ratio', 1, 'index indice indexvalue coi ai'],
  ['S/CO', 'ratio', 1, 's/co s/coratio'],
  ['SD', 'SD', 1, 'sd'],
  ['titre', 'titre', 1, 'titre titer titulo titolo'],
]);

/** Units with too many spellings to list. */
export const PATTERN_UNITS: readonly (readonly [RegExp, UnitPart])[] = [
  [
    /^ml\/(min|mn|minute|minuto|m|dk|dak)\/?1,?73(m2?|sqm|mq|qm)?(kof|sc|bsa)?$/,
    { symbol: 'mL/min/1.73m²', base: 'filtration', size: 1 },
  ],
  [/^ml\/s(ec)?\/1,?73(m2?)?$/, { symbol: 'mL/s/1.73m²', base: 'filtration', size: 60 }],
  [
    /^mm(\/?(in|at|atthe|at(the)?endof|na|ala)?(1(st|ere|re|ra|a)?|ist|first)?(h|hrs?|hour|heure|hora|ora|std|stunde|uur|saat|sa))?$/,
    { symbol: 'mm/h', base: 'mm/h', size: 1 },
  ],
];
