/** Shared, so that two findings with the same danger warn of it once. */
export const WARNINGS = {
  unwell: 'Call emergency services if you feel very unwell, confused or hard to wake.',
  anaemia:
    'Get emergency care if you have chest pain, faint, are short of breath at rest or pass black stools.',
  bleeding:
    'Get emergency care if you have bleeding that won’t stop, black stools, a bad headache or a knock to the head.',
  fever: 'Get emergency care if you have a fever, shivers or a sore throat.',
  sepsis: 'Call emergency services if you are confused, breathing fast, blotchy or passing little urine.',
  heartbeat: 'Call emergency services if you have chest pain or palpitations, feel very weak or faint.',
  heart: 'Call emergency services if you have chest pain, are short of breath at rest or faint.',
  clot: 'Call emergency services if you have chest pain, sudden breathlessness, one swollen, sore leg or signs of a stroke.',
  brain: 'Call emergency services if you are confused, very drowsy, keep being sick or have a seizure.',
  spasms:
    'Call emergency services if you have muscle spasms, tingling round the mouth, palpitations or a seizure.',
  highSugar: 'Get emergency care if you are being sick, have belly pain, breathe fast or feel drowsy.',
  lowSugar: 'Someone must call emergency services if you are confused, can’t swallow or pass out.',
  kidney: 'Get emergency care if you pass little or no urine, are short of breath or feel confused.',
  liver: 'Get emergency care if you are confused or drowsy, vomit blood or bruise easily.',
  jaundice: 'Get care the same day if your skin or eyes turn yellow, or you have belly pain with a fever.',
  belly: 'Get emergency care if you have strong belly pain or keep being sick.',
  muscle: 'Get emergency care if your urine turns dark brown, or your muscles are very sore or weak.',
  thyroid: 'Get emergency care if you have a racing heart with fever, confusion or breathlessness.',
  adrenal: 'Call emergency services if you feel faint, very weak or confused, or keep being sick.',
  sight:
    'Get emergency care if you have a new bad headache, jaw pain when you chew or a change in your sight.',
  urine: 'Get care the same day if you have a fever, back pain or are being sick.',
  toxic: 'Call emergency services if you are very shaky, unsteady, drowsy or confused, or have a seizure.',
  breathing:
    'Call emergency services if you are short of breath, drowsy or confused, or your lips look blue.',
  preEclampsia:
    'Get emergency care if you have a bad headache, changed sight, pain under the ribs or sudden swelling.',
  babyMoves: 'Call your maternity unit at once if your baby moves less than usual.',
  ectopic: 'Get emergency care if you have belly or shoulder pain, heavy bleeding or feel faint.',
  baby: 'Get emergency care if the baby is floppy, hard to wake, feeding poorly or has a fever.',
} as const;
