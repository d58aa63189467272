export interface Source {
  readonly name: string;
  /** Where its figures were checked. Without this, they were recalled and the source was not opened. */
  readonly checkedAt?: string;
}

export const SOURCES = {
  practice: { name: 'Common clinical practice, with no single source' },
  homerton: { name: 'Homerton Hospital, telephone limits after RCPath', checkedAt: 'homerton.nhs.uk' },
  swlp: { name: 'South West London Pathology, telephone limits for GPs', checkedAt: 'swlpath.nhs.uk' },
  barnsley: { name: 'Barnsley Hospital, critical results for GPs', checkedAt: 'barnsleyhospital.nhs.uk' },
  melbourne: { name: 'Royal Melbourne Hospital, critical results', checkedAt: 'thermh.org.au' },
  heft: { name: 'Heart of England pathology, telephone limits', checkedAt: 'heftpathology.com' },
  starling: { name: 'Starling Physicians, critical values', checkedAt: 'a second-hand table' },
  kdigoAki: { name: 'KDIGO 2012, acute kidney injury', checkedAt: 'BMJ Best Practice’s summary' },
  adaDiagnosis: { name: 'ADA Standards of Care, diagnosis', checkedAt: 'diabetesjournals.org' },
  nicePreEclampsia: { name: 'NICE NG133, hypertension in pregnancy', checkedAt: 'GPnotebook’s summary' },
  gestationalDiabetes: {
    name: 'NICE NG3 and IADPSG, diabetes in pregnancy',
    checkedAt: 'tables by SIGN and in BMJ Open',
  },
  niceHeartFailure: {
    name: 'NICE NG106, chronic heart failure',
    checkedAt: 'the BMJ’s summary and NHS referral pages',
  },
  dmards: {
    name: 'BSR and NHS SPS, monitoring of immune medicines',
    checkedAt: 'sps.nhs.uk and NHS protocols',
  },
  ckdEpi: { name: 'CKD-EPI creatinine equation, 2021', checkedAt: 'kidney.org' },
  fib4: { name: 'FIB-4 index, with a higher cut-off from 65', checkedAt: 'gihep.com' },
  rcpath: { name: 'RCPath G158, communication of critical results' },
  kdigoCkd: { name: 'KDIGO 2024 and NICE NG203, chronic kidney disease' },
  ukka: { name: 'UK Kidney Association, hyperkalaemia in the community' },
  adaTargets: { name: 'ADA Standards of Care, glycaemic goals and hypoglycaemia' },
  jbds: { name: 'Joint British Diabetes Societies, ketoacidosis and the hyperosmolar state' },
  niceChildDiabetes: { name: 'NICE NG18, diabetes in children' },
  niceCancer: { name: 'NICE NG12, suspected cancer' },
  niceThyroid: { name: 'NICE NG145, thyroid disease' },
  ata: { name: 'American Thyroid Association, pregnancy (2017) and thyroid cancer (2015)' },
  niceLipids: { name: 'NICE NG238 and CG71, lipids and familial hypercholesterolaemia' },
  accLipids: { name: 'AHA/ACC 2018, blood cholesterol' },
  niceParathyroid: { name: 'NICE NG132, primary hyperparathyroidism' },
  niceGout: { name: 'NICE NG219, gout' },
  niceB12: { name: 'NICE NG239, vitamin B12 deficiency' },
  niceCoeliac: { name: 'NICE NG20, coeliac disease' },
  niceAdrenal: { name: 'NICE NG243, adrenal insufficiency' },
  niceClots: { name: 'NICE NG158, venous thromboembolism' },
  niceEctopic: { name: 'NICE NG126, ectopic pregnancy and miscarriage' },
  niceJaundice: { name: 'NICE CG98, jaundice in newborn babies' },
  niceMenopause: { name: 'NICE NG23, menopause' },
  bnf: { name: 'British National Formulary, monitoring and interactions' },
  bsh: { name: 'British Society for Haematology guidelines' },
  bsgIron: { name: 'British Society of Gastroenterology 2021, iron deficiency anaemia' },
  bsgLiver: { name: 'British Society of Gastroenterology 2018, abnormal liver blood tests' },
  easl: { name: 'EASL guidelines on acute liver failure, drug-induced injury and haemochromatosis' },
  rcog: { name: 'RCOG Green-top guidelines' },
  endocrine: { name: 'Society for Endocrinology and Endocrine Society guidance' },
  atlanta: { name: 'Revised Atlanta classification of acute pancreatitis' },
  cdc: { name: 'CDC guidance on lead and on infection tests' },
} as const satisfies Record<string, Source>;

export type SourceId = keyof typeof SOURCES;
