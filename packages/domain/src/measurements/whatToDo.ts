import { inVoiceFor, isYoung } from '../text';

const SUGAR = {
  adult: 'Take 15 to 20 g of fast sugar now: a small glass of juice or sweet soda, or 4 glucose tablets.',
  child: 'Give 5 to 10 g of fast sugar now: half a small glass of juice, or for a baby a feed.',
};
const TAKE_SUGAR = `${SUGAR.adult} Test again in 15 minutes, and repeat if it is still low. Do not drive.`;

const BABY_SIGNS =
  'Call emergency services if the baby is floppy, hard to wake or short of breath, or has a rash that does not fade when pressed.';

const PREGNANCY_SIGNS = 'a bad headache, a change in vision, pain under the ribs or sudden swelling';

const FEVER_SIGNS =
  'Call emergency services if you are confused or short of breath, or have a stiff neck or a rash that does not fade when pressed.';

/** Model-written first steps for a dangerous home reading. None tells anyone to change a medicine. */
export const WHAT_TO_DO = {
  pressureCrisis:
    'Wait 1–2 minutes and measure again. If it is still this high, contact a clinician promptly. ' +
    'If you have chest or back pain, shortness of breath, numbness, weakness, a change in vision or ' +
    'difficulty speaking, call emergency services now.',
  severePressureInPregnancy:
    'In pregnancy and just after a birth this is urgent, even if you feel well. Call your maternity unit now. ' +
    `If you can’t reach them, or have ${PREGNANCY_SIGNS}, call emergency services.`,
  highPressureInPregnancy:
    'Rest for 5 minutes and measure again. If it is still high, call your midwife or maternity unit today. ' +
    `Call them at once if you have ${PREGNANCY_SIGNS}.`,
  veryLowPressure:
    'Lie down and measure again. If it is still this low, contact a clinician now. ' +
    'Call emergency services if you faint, are confused, or have chest pain or cold, clammy skin.',
  lowPressure:
    'Sit or lie down, drink some water and measure again. If you feel dizzy or faint, contact a clinician today.',
  veryLowGlucose:
    `${TAKE_SUGAR} If it stays low, or you are confused or drowsy, call emergency services. ` +
    'Nobody who can’t swallow should be given food or drink. Tell your clinician today.',
  lowGlucose: `${TAKE_SUGAR} If it is still low after three tries, call emergency services.`,
  veryHighGlucose:
    'Wash your hands and test again. If it is still this high, contact a clinician now. Drink water, and test for ketones if you can. ' +
    'Call emergency services if you are vomiting, drowsy or breathing fast.',
  highGlucose:
    'Drink water, test for ketones if you can, and test again in two hours. ' +
    'If it stays this high or you feel ill, contact a clinician today.',
  extremePulse:
    'Rest for 5 minutes and measure again. If it stays like this, contact a clinician now. ' +
    'Call emergency services if you have chest pain, are short of breath or feel faint.',
  veryLowTemperature: 'Measure again. If it is still this low, call emergency services. Get warm and dry.',
  highFever: `Contact a clinician now. Drink plenty. ${FEVER_SIGNS}`,
  feverInPregnancy: `Call your midwife or maternity unit now. ${FEVER_SIGNS}`,
  fever:
    'Rest and drink plenty. Contact a clinician if it lasts three days or you feel very ill. ' +
    'Do so at once if you have chemotherapy or a weak immune system.',
  veryLowOxygen:
    'Sit still, warm your hand and measure again. If it is still this low, call emergency services, ' +
    'unless your clinician gave you a lower limit. Call at once if you are very short of breath, or have chest pain or blue lips.',
  lowOxygen:
    'Sit still, warm your hand and measure again. If it stays under 95% and that is new for you, contact a clinician today.',
} as const;

/** A child needs less sugar. A baby can't report a symptom, and must not be given water. */
export function adviceAt(ageYears: number | null, advice: string): string {
  const dosed = isYoung(ageYears, 'child') ? advice.replace(SUGAR.adult, SUGAR.child) : advice;
  const text = isYoung(ageYears, 'baby')
    ? dosed.replace(/Call emergency services if you [^.]*\./, BABY_SIGNS).replace('water', 'milk')
    : dosed;
  return inVoiceFor(ageYears, text);
}
