/** Words that mean the same in a test's name, in the catalogue's six languages. The first stands for them all. */
export const SYNONYMS: readonly string[] = [
  'free frei freies freie freier libre libres livre libero libera serbest',
  'total gesamt ges totale totales totaux totais totali tot totaal calkowity calkowita',
  'fasting fasted nuchtern nuechtern jeun ayunas ayuno jejum digiuno aclik',
  'ratio quotient rapport cociente relacion relacao razao rapporto',
  'index indice',
  'estimated est estimado estimada estime stimato',
  'antibody antibodies anti ab ak antikorper anticorps anticuerpos anticorpos anticorpi autoantibodies',
  'antigen ag antigene antigeno',
  'calculated calc calculation berechnet errechnet calcule calculee calculado calcolato friedewald computed',
  'direct direkt direktes directe directa directo direta diretta diretto',
  'indirect indirekt indirektes indirecte indirecta indireta indiretta',
  'corrected adjusted korrigiert korrigiertes corrige corregido corrigido corretto adj corr',
  'ionised ionized ionic ionisiert ionisiertes ionise ionico ionizado ionizzato',
  'hs ultrasensitive ultrasensible ultrassensivel ultrasensibile hochsensitiv sensitive sensitiv sensible us',
  'cholesterol cholesterin chol colesterolemia',
  'vitamin vit vitamina vitamine',
  'distribution dist distrib distribut',
  'haemoglobin hb hgb',
  'mean average avg mittleres mittlere mittlerer moyen moyenne medio media',
  'cell cells corpusc corpuscular corpusculaire corpuscolare korpuskulares korpuskulare globulaire globulare corp zellen cellules celulas corpuscles',
  'volume vol volumen',
  'concentration conc konzentration concentracion concentracao concentrazione',
  'time zeit temps tiempo tempo',
  'acid acide acido',
  'hydroxy oh hidroxi hidroksi idrossi',
  'hour hours h hr hrs std heure heures hora horas ora ore',
  'urine urin urinary urinaire urinaires urines orina urina urinario urinaria ur ua harn idrar',
  'stool stools faecal fecal faeces feces stuhl selles heces fezes feci fecale fecali',
  'serum plasma serique plasmatique serico serica suero soro siero sierico sierica plasmatico ser seric srm',
];

export const METHOD_WORDS = `
  method methode metodo enz enzymatic enzymatique enzymatisch kinetic cinetique colorimetric photometry photometric
  spectrophotometry turbidimetry turbidimetric immunoturbidimetry immunoturbidimetric nephelometry immunoassay
  chemiluminescence impedance electrical electrode optical flow cytometry microscopy microscopic dipstick strip
  hexokinase jaffe picrate urease uricase biuret diazo arsenazo ferrozine ferene molybdate bromocresol xylidyl
  cyanmethemoglobin westergren wintrobe clauss latex agglutination rapid card roche abbott siemens beckman
  hplc ifcc ngsp dcct idms ise clia eclia cmia elisa eia elfa ria ifa lcms bcg bcp god pod chod gpo pap gldh uv
  ia lc ms phot naf formula formel formule equation`;

/** Words that never tell one test from another: specimen, method and grammar. */
export const FILLER_WORDS = `
  serum blood whole venous edta fluoride citrated heparin blut vollblut sang sanguin sangre sangue total
  arterial capillary gas abg vbg swab vaginal cervical endocervical urethral throat naat naa trough predose titre titer
  specimen level levels lvl test assay result value count counts number estimation determination measurement measured screen
  screening quantitative quant qualitative qual qn ql abs absolute absolus absolues assoluti percent percentage
  rel relative auto automated manual diff differential dosage dosagem dosaggio taux numeration recuento contagem
  conteggio conta anzahl numar wert valeur valor spiegel standardised aligned modified generation gen third spot
  of in by the for using selon with and im de du des del della di do da dos das en em la le au et ${METHOD_WORDS}`;

/** Words that pick a variant where the catalogue has one ("LDL, direct") and else change nothing ("HDL, direct"). */
export const OPTIONAL_WORDS = `
  fasting random direct indirect calculated estimated hs ultra high highly sensitivity basal baseline morning am
  concentration activity cardiac index`;

/** Words that make another test of a known name, so brackets that hold one are never skipped as a remark. */
export const DECISIVE_WORDS = `
  free ratio antibody antigen igg igm iga ige ionised corrected bioavailable bound reverse active oxidised oxidized
  small dense particle particles non post after hour min minutes clearance excretion fraction isoenzyme bone
  mb rbc erythrocyte dna rna pcr control dihydroxy receptor saturation uptake macro pm evening stimulated fetal
  immature nucleated band variant abnormal large giant monoclonal intestinal placental liver idl`;

export const OTHER_SPECIMEN_WORDS = `
  csf cerebrospinal liquor fluid liquide liquido pleural ascitic peritoneal synovial saliva salivary semen seminal
  sperm spermogramme espermograma spermiogramm sweat hair sputum dialysate`;

/** Real substances one letter away from a catalogue word, which must not be corrected into it. */
export const LOOKALIKE_WORDS = `
  cortisone homocystine nitrate macroalbumin macroglobulin creatine cystine lactose lactase maltase folinic
  chlorine chlorate fluorine phosphite globin thyronine thymine prolamin relaxin digitoxin
  hemopexin microcytes macrocytes nitrile selenite`;

export function wordsIn(list: string): string[] {
  return list.trim().split(/\s+/);
}
