import { foldText } from '@steadwell/domain/text';

import { currentIn, SYMPTOMS } from './symptoms';

/** Each condition that a rule asks about, with the ways in which patients write it. */
const CONDITIONS = {
  diabetes:
    /(?<!pre|pre[ -]|gestational |borderline )diabet(?!es insip)|\b(?:t[12] ?dm?|n?iddm|dm ?[12]?|lada)\b/,
  'type 1 diabetes':
    /(?:^|\n)type (?:1|one)(?:\n|$)|type (?:1|i|one) diabet|diabetes[a-z ]* \(?type (?:1|i|one)\b|\b(?:t1 ?dm?|iddm|lada)\b/,
  prediabetes: /(?:pre[ -]?|borderline )diabet|insulin resist|impaired (?:fasting )?glucose/,
  'gestational diabetes': /gestational diabet|\bgdm\b/,
  'extra weight': /obes|overweight|metabolic syndrome|\bbmi (?:of )?[3-5]\d/,
  'high blood pressure':
    /(?<!(?:pulmonary|portal|intracranial|ocular) )hypertens|\bhbp\b|high (?:blood pressure|bp)|raised blood pressure|\bhtn\b/,
  'artery disease':
    /heart attack|(?<!(?:congenital|valv\w+|rheumatic) )heart disease|myocardial|coronary|angina|(?<!(?:uret\w+|biliary|kidney) )\bstents?\b|(?<!gastric )bypass|(?<!heat ?|sun ?)stroke|peripheral (?:arter|vasc)|\b(?:mi|n?stemi|cad|chd|ihd|cabg|tia|ascvd|cvd)\b/,
  'heart failure': /(?:heart|cardiac) failure|cardiomyopathy|weak heart|\b(?:c?hf|ccf|hf[rp]ef)\b/,
  'an irregular heartbeat': /fibrillation|flutter|arrh?ythmia|irregular heart|long qt|\ba[ -]?f(?:ib)?\b/,
  'a mechanical heart valve':
    /(?:mechanical|metal(?:lic)?|artificial|(?<!bio)prosthetic)[a-z ]* (?:valve|[am]vr)|valve[a-z (]*mechanical/,
  'an aortic valve': /^(?![^]*(?:mitral|\bmvr\b))[^]*(?:aortic(?! aneur| dissect)|\bavr\b)/,
  'kidney disease':
    /(?:kidney|renal) (?:disease|failure|impair|insuff|problem|damage)|nephr(?:opathy|itis|otic)|polycystic kidney|dialysis|\bckd|\bes[rk][df]\b/,
  'advanced kidney disease':
    /(?:ckd|kidney|renal)[a-z ()]*[45]\b|stage [45][a-z ]* (?:ckd|kidney|renal)|end[ -]stage (?:kidney|renal)|\bes[rk][df]\b/,
  dialysis: /(?<!pre[ -]?)dialysis/,
  'a transplant': /(?<!hair |corneal? )transplant(?! list)/,
  'kidney stones': /(?:kidney|renal) (?:stone|calcul)/,
  gout: /\bgout/,
  'liver disease': /liver (?:disease|problem|damage)|cirrho|hepatitis|cholangitis|\b(?:pbc|psc)\b/,
  cirrhosis: /cirrho|scarred liver|liver (?:failure|scarring)/,
  'fatty liver': /fatty liver|steato|\b(?:nafld|masld|nash|mash)\b/,
  'Gilbert’s syndrome': /gilbert/,
  'hepatitis B': /\bhep(?:atitis)? ?b\b|\bhbv\b/,
  'heavy drinking':
    /alcoholi|alcohol[ -](?:use|misuse|abuse|depend|excess|problem|related)|(?:excess|much|of) alcohol|heavy (?:drink|alcohol)|\b[3-9]\d units|drinks? (?:a lot|heavily|daily|too much)/,
  'an underactive thyroid':
    /hypothyr|under[ -]?active thyroid|(?:low|slow) thyroid|hashimoto|(?<!para)thyroidectomy/,
  'thyroid cancer': /thyroid (?:cancer|carcinoma)/,
  'a pituitary condition': /pituitar|central hypothyr|prolactinoma/,
  'adrenal insufficiency': /addison|adrenal (?:insuff|failure)/,
  cancer: /cancer|carcinoma|tumou?r|lymphoma|leuka?emia|myeloma|melanoma|sarcoma|metasta/,
  chemotherapy: /\bchemo/,
  'chronic lymphocytic leukaemia': /\bcll\b|chronic lymph[a-z]* leuk/,
  'a known paraprotein': /\bmgus\b|myeloma|paraprotein|monoclonal/,
  'an overactive marrow':
    /polycyth[a-z ]*vera|thrombocyth|myeloprolif|myelofibrosis|chronic myel|\b(?:cml|mpn)\b/,
  'immune thrombocytopenia': /\bitp\b|(?:immune|idiopathic) thrombocytop/,
  hyperparathyroidism: /hyperparathyr|over[ -]?active parathyr/,
  'a prolactinoma': /prolactinoma/,
  'familial cholesterol': /familial (?:hyper|high )chol|\bhefh\b/,
  'a bile duct condition': /(?:biliary|sclerosing) (?:cholangitis|cirrhosis)|\b(?:pbc|psc)\b/,
  'prostate cancer': /prostat[a-z]* (?:cancer|carcinoma|ca\b)/,
  'prostate removal': /prostatectomy|prostate (?:was )?remov/,
  thalassaemia: /thalass?a?emia|\bthal\b/,
  'severe thalassaemia': /thal[a-z]* (?:major|intermedia)/,
  'sickle cell disease': /sickle(?![a-z ]*(?:trait|carrier))|\bhbss\b/,
  haemochromatosis: /ha?emochromatosis|iron overload/,
  'a naturally low neutrophil count': /(?:ethnic|benign|constitutional)[a-z ]* neutropa?enia|duffy/,
  'no spleen': /splenectomy|asplenia|spleen (?:was )?removed/,
  'inflammatory bowel disease': /crohn|colitis|inflammatory bowel|\b(?:ibd|uc)\b/,
  'coeliac disease': /co?eliac/,
  'poor absorption':
    /co?eliac|crohn|bariatric|gastric (?:bypass|sleeve)|gastrectomy|weight[ -]loss surgery|pernicious/,
  'a plant-based diet': /vegan|vegetarian|plant[ -]based/,
  'an eating disorder': /anorexia|bulimia|eating disorder|malnutri|refeeding/,
  'an inflammatory condition':
    /rheumat(?!ic)|lupus|psoria|spondyl|vasculitis|arteritis|polymyalgia|crohn|colitis|sjogren|\b(?:ra|sle|pmr|ibd)\b/,
  polymyalgia: /polymyalgia|\bpmr\b/,
  lupus: /lupus|\bsle\b/,
  allergies: /asthma|eczema|hay ?fever|allergic rhinitis|atop|allergies/,
  'lung disease': /\bcopd\b|emphysema|lung disease|sleep apn|bronchitis|pulmonary fibrosis/,
  smoking: /(?<!ex[ -]|non[ -]?|former |quit |stopped )\bsmok/,
  HIV: /\bhiv\b(?![ -](?:neg|prep|test))/,
  'polycystic ovaries': /\bpco[sd]?\b|polycystic ovar/,
  'heavy periods': /heavy (?:period|menstr)|menorrhagia|fibroid/,
  'the menopause behind them': /post[ -]?menopaus|hysterectomy/,
  'a recent birth':
    /post[ -]?(?:partum|natal)|(?:gave birth|had (?:a|my) baby|delivered)(?!.*(?:years|\d{4}))/,
  'a pregnancy loss':
    /(?<!(?:previous|past|prior|recurrent|threatened|history of) )(?:miscarri(?:age|ed)|abortion|termination)\b(?!.*(?:year|\d{4}))/,
  'a urine infection': /\butis?\b|(?:urine|urinary|bladder)[a-z ]* infection|cystitis|prostatitis/,
  'recent surgery':
    /post[ -]?op|recent[a-z ]* (?:surgery|operation)|(?:surgery|operation|replacement|ectomy)[a-z\d ]* (?:(?:days?|weeks?) ago|last week|yesterday)/,
  'a recent clot':
    /recent (?:dvt|pe|[a-z ]*(?:clot|embol))|(?:\bdvt|\bpe|clot|embol[a-z]+|thrombosis)\b[a-z\d ]* (?:(?:days?|weeks?) ago|last (?:week|month))/,
  breastfeeding: /breast[ -]?feeding|lactating/,
  'hard exercise':
    /marathon|\bgym\b|weight ?(?:lift|train)|lifts? weights|body ?build|crossfit|athlet|triathl|runner|work ?out|(?:hard|heavy|intense|strength) (?:exercise|training)/,
  'weak muscles': /weak (?:muscle|thigh|leg|arm)|muscle weakness|myositis/,
  'given blood': /blood don|(?:donat|giv|gave)[a-z]* blood/,
  'a low-carb diet': /\bketo(?:genic)?\b|low[ -]carb|intermittent fast/,
} as const;

export type Condition = keyof typeof CONDITIONS | keyof typeof SYMPTOMS | 'heart disease in the family';

const DENIED =
  /\b(?:no|not|never|without|denies|do(?:es)?n['’]?t have|ruled out|(?:screening|test(?:ed|ing)?|check|negative|prep|pep|waiting|vaccinated) (?:for|against)|expos[a-z]+ to|contact with|awaiting|risk of|worried|if|whether|might|maybe|possible|suspect(?:ed)?|rule out)\b.*/;
/** These deny the words before them too: "diabetes ruled out", "hep B vaccine". */
const DENIED_AFTER =
  /.\b(?:ruled out|excluded|exposure|prevention|prophylaxis|vaccin[a-z]*|immuni[sz]ed|screening|scare)$|(?:hiv|hep[a-z]* ?[bc])[ -]neg|[:-] ?(?:no|none)$/;
const NON = /\bnon[ -]?(?:diabet|alcohol|cancer)[a-z]*/g;
const RELATIVE =
  /\b(?:family|fhx?|mother|father|mum|mom|dad|sister|brother|parent|aunt|uncle|cousin|partner|husband|wife|(?:boy|girl)?friend|son|daughter|grand\w+)s?\b/;
const FAMILY_HEART = /heart|cholesterol|coronary|stroke|\bmi\b/;
/** A comma before a stage or a type goes on with the same condition. */
const CLAUSE_END = /[\n;]|[.,](?!\d| ?(?:stage|type)\b)| but /i;

/** The patient's own statements, folded, without what they deny. */
export function clausesOf(typed: readonly string[]): string[] {
  return typed
    .flatMap((text) => text.replace(/_/g, ' ').split(CLAUSE_END))
    .map((clause) => foldText(clause.replace(/, /g, ' ')).trim())
    .filter((clause) => !clause.includes('?') && !DENIED_AFTER.test(clause))
    .map((clause) => clause.replace(DENIED, '').replace(NON, ''));
}

function namedIn(clauses: readonly string[], forms: Readonly<Record<string, RegExp>>): Condition[] {
  const text = clauses.join('\n');
  return Object.entries(forms).flatMap(([name, form]) => (form.test(text) ? [name as Condition] : []));
}

export function conditionsIn(clauses: readonly string[], sampleYear = Infinity): Set<Condition> {
  const own = clauses.filter((clause) => !RELATIVE.test(clause));
  const current = own.flatMap((clause) => currentIn(clause, sampleYear));
  const found = [...namedIn(own, CONDITIONS), ...namedIn(current, SYMPTOMS)];
  const runsInFamily = clauses.some((clause) => RELATIVE.test(clause) && FAMILY_HEART.test(clause));
  return new Set(runsInFamily ? [...found, 'heart disease in the family'] : found);
}
