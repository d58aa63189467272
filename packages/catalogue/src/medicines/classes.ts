import type { BiomarkerId } from '../biomarkers';
import { HAZARDS } from './hazards';
import { SUPPLEMENTS } from './supplements';

export interface ClassFacts {
  /** Whole ingredients, or the stems that their generic names share, so that unlisted ones are found too. */
  readonly ingredients: RegExp;
  /** Trends that it commonly moves, as its purpose or as a side effect. */
  readonly raises?: readonly BiomarkerId[];
  readonly lowers?: readonly BiomarkerId[];
  /** As a cream, drops or an inhaler, too little reaches the blood. */
  readonly oftenLocal?: true;
}

const KIDNEY_WASTE = ['creatinine', 'urea'] as const;
const LIVER_CELLS = ['alt', 'ast'] as const;
const SUGAR = ['glucose', 'glucoseAfterMeal', 'hba1c', 'averageGlucose', 'fructosamine'] as const;
const CHOLESTEROL = ['cholesterol', 'ldl', 'nonHdl', 'apoB', 'cholesterolRatio'] as const;
const RED_CELLS = ['haemoglobin', 'haematocrit', 'redCells'] as const;
const WHITE_CELLS = ['whiteCells', 'neutrophils'] as const;
const MARROW = [...RED_CELLS, ...WHITE_CELLS, 'lymphocytes', 'platelets'] as const;
const THYROID = ['freeT4', 'freeT3', 'totalT4', 'totalT3'] as const;

/** The classes of medicine that move laboratory values. An ingredient may be in several. */
export const CLASSES = {
  statin: {
    ingredients: /vastatin$|^statin$/,
    raises: [...LIVER_CELLS, 'ck', 'hdl'],
    lowers: [...CHOLESTEROL, 'triglycerides'],
  },
  otherCholesterol: {
    ingredients: /ezetimibe|ocumab$|inclisiran|bempedoic|^coles|cholestyramine/,
    lowers: CHOLESTEROL,
  },
  fibrate: {
    ingredients: /fibrate$|gemfibrozil/,
    raises: ['hdl', 'creatinine', 'ck', ...LIVER_CELLS],
    lowers: ['triglycerides', ...CHOLESTEROL],
  },
  omega3: { ingredients: /omega 3|icosapent/, lowers: ['triglycerides'] },
  metformin: { ingredients: /metformin/, raises: ['lactate'], lowers: [...SUGAR, 'vitaminB12'] },
  insulin: { ingredients: /^insulin/, lowers: SUGAR },
  sulfonylurea: { ingredients: /^gli(?:benc|claz|mep|piz|quid)|glinide$/, lowers: SUGAR },
  sglt2Inhibitor: {
    ingredients: /gliflozin$/,
    raises: ['urineGlucose', 'urineGlucoseStrip', 'hydroxybutyrate', 'creatinine', ...RED_CELLS],
    lowers: [...SUGAR, 'egfr', 'uricAcid', 'albuminCreatinineRatio'],
  },
  glp1Agonist: { ingredients: /glutide$|enatide$|tirzepatide/, raises: ['lipase', 'amylase'], lowers: SUGAR },
  gliptin: { ingredients: /gliptin$/, lowers: SUGAR },
  otherDiabetes: { ingredients: /glitazone$|acarbose/, lowers: SUGAR },
  reninBlocker: {
    ingredients: /...pril$|sartan$|aliskiren|ace inhibitor/,
    raises: ['potassium', ...KIDNEY_WASTE],
    lowers: ['egfr', 'sodium', 'albuminCreatinineRatio'],
  },
  potassiumSparing: {
    ingredients: /spironolactone|eplerenone|finerenone|amiloride|triamterene/,
    raises: ['potassium', ...KIDNEY_WASTE],
    lowers: ['egfr', 'sodium'],
  },
  thiazide: {
    ingredients: /thiazide$|talidone$|indapamide|metolazone/,
    raises: ['calcium', 'adjustedCalcium', 'uricAcid', 'bicarbonate', 'glucose', ...KIDNEY_WASTE],
    lowers: ['sodium', 'potassium', 'chloride', 'magnesium', 'egfr'],
  },
  loopDiuretic: {
    ingredients: /semide$|bumetanide|^diuretic$/,
    raises: ['uricAcid', 'bicarbonate', ...KIDNEY_WASTE],
    lowers: ['sodium', 'potassium', 'chloride', 'magnesium', 'egfr'],
  },
  potassium: { ingredients: /^potassium$/, raises: ['potassium'] },
  potassiumLowering: {
    ingredients: /patiromer|zirconium|fludrocortisone|liquorice|^laxative$/,
    lowers: ['potassium'],
  },
  nsaid: {
    ingredients:
      /profen$|fenac$|oxicam$|coxib$|naproxen|indometh?acin|ketorolac|etodolac|mefenamic|nabumetone|sulindac|oxaprozin|diflunisal|nimesulide|^nsaid$/,
    raises: ['potassium', ...KIDNEY_WASTE, 'calprotectin'],
    lowers: ['egfr', 'haemoglobin'],
    oftenLocal: true,
  },
  antiplatelet: { ingredients: /aspirin|grel$|grelor$/, lowers: ['haemoglobin', 'ferritin'] },
  warfarin: {
    ingredients: /warfarin|acenocoumarol|phenprocoumon/,
    raises: ['inr', 'prothrombinTime', 'aptt'],
    lowers: ['prothrombinActivity', 'proteinC', 'proteinS'],
  },
  directAnticoagulant: { ingredients: /xaban$|dabigatran/, raises: ['inr', 'prothrombinTime', 'aptt'] },
  heparin: { ingredients: /parin$/, raises: ['aptt', 'thrombinTime', 'potassium'], lowers: ['platelets'] },
  levothyroxine: { ingredients: /levothyroxine|liothyronine/, raises: THYROID, lowers: ['tsh'] },
  antithyroid: {
    ingredients: /carbimazole|thiamazole|propylthiouracil/,
    raises: ['tsh', ...LIVER_CELLS],
    lowers: [...THYROID, ...WHITE_CELLS],
  },
  amiodarone: {
    ingredients: /amiodarone/,
    raises: ['tsh', 'freeT4', ...LIVER_CELLS, 'digoxin'],
    lowers: ['tsh', 'freeT3'],
  },
  biotin: { ingredients: /biotin/, raises: THYROID, lowers: ['tsh'] },
  lithium: {
    ingredients: /lithium/,
    raises: ['lithium', 'tsh', 'creatinine', 'calcium', 'adjustedCalcium', 'pth', ...WHITE_CELLS],
    lowers: ['egfr', 'freeT4'],
  },
  digoxin: { ingredients: /digoxin/, raises: ['digoxin'] },
  steroid: {
    ingredients: /predniso|dexamethasone|^(?:hydro)?cortisone$|deflazacort|^steroid$/,
    raises: [...SUGAR, ...WHITE_CELLS, 'triglycerides'],
    lowers: ['lymphocytes', 'eosinophils', 'cortisol', 'acth', 'potassium', 'crp', 'esr'],
    oftenLocal: true,
  },
  acidBlocker: { ingredients: /(?<!pi)prazole$|vonoprazan/, lowers: ['magnesium', 'vitaminB12', 'sodium'] },
  antidepressant: {
    ingredients:
      /italopram$|(?:flu|par|dul|vorti)oxetine$|sertraline|fluvoxamine|venlafaxine$|mirtazapine|triptyline$/,
    lowers: ['sodium'],
  },
  prolactinRaising: {
    ingredients:
      /peridone$|sulpi?ride$|haloperidol|phenazine$|perazine$|chlorpromazine|metoclopramide|olanzapine/,
    raises: ['prolactin', 'prolactinMass'],
  },
  desmopressin: { ingredients: /desmopressin/, lowers: ['sodium', 'osmolality'] },
  opioid: {
    ingredients: /^morphine|morphone$|codone$|methadone|fentanyl|buprenorphine|tramadol/,
    raises: ['prolactin', 'prolactinMass'],
    lowers: ['testosterone', 'lh', 'cortisol'],
  },
  prolactinLowering: { ingredients: /cabergoline|bromocriptine/, lowers: ['prolactin', 'prolactinMass'] },
  antipsychotic: {
    ingredients: /olanzapine|clozapine|quetiapine/,
    raises: [...SUGAR, 'triglycerides', 'cholesterol'],
  },
  clozapine: { ingredients: /clozapine/, lowers: WHITE_CELLS },
  valproate: {
    ingredients: /valproate/,
    raises: ['valproate', 'ammonia', ...LIVER_CELLS],
    lowers: ['platelets'],
  },
  carbamazepine: {
    ingredients: /carba(?:ma)?zepine$/,
    raises: ['carbamazepine', 'ggt', 'alp'],
    lowers: ['sodium', ...WHITE_CELLS, 'vitaminD'],
  },
  phenytoin: {
    ingredients: /phenytoin|phenobarbital|primidone/,
    raises: ['phenytoin', 'ggt', 'alp', 'mcv'],
    lowers: ['folate', 'vitaminD'],
  },
  bicarbonateLowering: {
    ingredients: /topiramate|acetazolamide|zonisamide/,
    raises: ['chloride'],
    lowers: ['bicarbonate'],
  },
  methotrexate: {
    ingredients: /methotrexate/,
    raises: [...LIVER_CELLS, 'mcv'],
    lowers: [...MARROW, 'folate', 'crp', 'esr'],
  },
  immuneSuppressant: {
    ingredients: /azathioprine|mercaptopurine|flunomide$|sulfasalazine|mycophenolate|citinib$|tocilizumab/,
    raises: [...LIVER_CELLS, 'mcv'],
    lowers: [...MARROW, 'crp', 'esr'],
  },
  biologic: {
    ingredients: /adalimumab|infliximab|etanercept|golimumab|certolizumab|kinumab$|vedolizumab/,
    lowers: ['crp', 'esr', 'calprotectin'],
  },
  lymphocyteLowering: {
    ingredients: /rituximab|ocrelizumab|ofatumumab|fingolimod|ozanimod|dimethyl fumarate|cladribine/,
    lowers: ['lymphocytes'],
  },
  transplant: {
    ingredients: /^tacrolimus|ciclosporin|sirolimus|everolimus/,
    raises: ['tacrolimus', 'potassium', 'uricAcid', 'glucose', ...KIDNEY_WASTE],
    lowers: ['egfr', 'magnesium'],
    oftenLocal: true,
  },
  chemotherapy: {
    ingredients:
      /chemotherapy|platin$|taxel$|rubicin$|(?:cape|gem)citabine|ciclib$|parib$|phosphamide$|fluorouracil|temozolomide|chlorambucil|lenalidomide|venetoclax|etoposide|irinotecan|pemetrexed|^vin(?:cris|blas|orel)/,
    lowers: MARROW,
    oftenLocal: true,
  },
  hydroxycarbamide: { ingredients: /hydroxycarbamide|zidovudine/, raises: ['mcv'], lowers: MARROW },
  otherMarrow: {
    ingredients: /metamizole|linezolid|ganciclovir$|dapsone|(?:ima|dasa|nilo|ruxoli)tinib/,
    lowers: MARROW,
  },
  checkpointInhibitor: {
    ingredients: /pembrolizumab|nivolumab|ipilimumab|atezolizumab|durvalumab/,
    raises: [...LIVER_CELLS, 'tsh', 'glucose'],
    lowers: ['tsh', 'cortisol'],
  },
  trimethoprim: {
    ingredients: /trimethoprim/,
    raises: ['potassium', 'creatinine'],
    lowers: ['egfr', 'sodium', 'folate', ...WHITE_CELLS, 'platelets'],
  },
  kidneyStraining: {
    ingredients:
      /tenofovir|dolutegravir|bictegravir|cobicistat|gentamicin|amikacin|tobramycin|vancomycin|cisplatin/,
    raises: ['creatinine'],
    lowers: ['egfr'],
    oftenLocal: true,
  },
  liverStraining: {
    ingredients:
      /isoniazid|rifampicin|pyrazinamide|clavulanate|flucloxacillin|nitrofurantoin|terbinafine|(?:keto|itra|vori)conazole|minocycline|agomelatine|turmeric|green tea|ashwagandha|anabolic/,
    raises: [...LIVER_CELLS, 'alp', 'ggt', 'bilirubin'],
    oftenLocal: true,
  },
  paracetamol: { ingredients: /paracetamol/, raises: LIVER_CELLS },
  retinoid: {
    ingredients: /isotretinoin|acitretin/,
    raises: ['triglycerides', 'cholesterol', 'ldl', ...LIVER_CELLS, 'ck'],
  },
  urateLowering: { ingredients: /allopurinol|febuxostat|probenecid/, lowers: ['uricAcid'] },
  testosterone: {
    ingredients: /testosterone|anabolic/,
    raises: ['testosterone', 'freeTestosterone', ...RED_CELLS, 'psa'],
    lowers: ['lh', 'fsh', 'hdl', 'shbg'],
  },
  estrogen: {
    ingredients: /estradiol$|estrogens$|contraceptive pill/,
    raises: ['estradiol', 'shbg', 'triglycerides', 'totalT4', 'cortisol', 'copper'],
    lowers: ['fsh', 'lh'],
  },
  prostateShrinking: { ingredients: /steride$/, lowers: ['psa'] },
  hormoneBlocking: {
    ingredients: /relin$|relix$|leuprolide|lutamide$|abiraterone/,
    lowers: ['psa', 'testosterone', 'estradiol'],
  },
  boneProtecting: {
    ingredients: /dronate$|dronic acid$|denosumab|cinacalcet/,
    lowers: ['calcium', 'adjustedCalcium', 'phosphate', 'alp'],
  },
  erythropoietin: { ingredients: /poetin/, raises: RED_CELLS },
  growthFactor: { ingredients: /grastim$/, raises: WHITE_CELLS },
  ...HAZARDS,
  ...SUPPLEMENTS,
} satisfies Record<string, ClassFacts>;

export type MedicineClass = keyof typeof CLASSES;
