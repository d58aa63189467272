import { harmless, routine, soon, type PanelWords } from '../meaning';

export const BLOOD_TYPES_WORDS = {
  bloodGroup: {
    about:
      'Your blood group describes markers that you were born with on your red cells. No group is better or worse. It matters for transfusions and in pregnancy.',
  },
  aboGroup: {
    about:
      'This sorts your blood into group A, B, AB or O. All of them are healthy. The group decides which donor blood would suit you.',
  },
  rhesus: {
    about:
      'This shows whether your red cells carry the Rh marker. Both types are healthy. It matters for transfusions and in pregnancy.',
  },
  haemoglobinA: {
    about: 'Haemoglobin A is the main adult form of the protein that carries oxygen.',
    low: routine(
      'Its share is smaller when another form is present, which mostly runs in families.',
      'Ask what the full pattern shows.',
    ),
    high: harmless('It means nearly all of yours is the usual adult form.'),
  },
  haemoglobinA2: {
    about: 'Haemoglobin A2 is a minor form of haemoglobin. It helps to spot traits that run in families.',
    low: routine(
      'A lack of iron or an inherited trait can lower it.',
      'It is best read with your iron and cell size.',
    ),
    high: routine(
      'This is often seen in healthy people who carry beta thalassaemia.',
      'That is worth knowing about if you plan to have children.',
    ),
  },
  haemoglobinF: {
    about: 'Haemoglobin F is the form of haemoglobin that babies make before birth.',
    low: harmless('Adults are expected to have very little.'),
    high: routine(
      'Some people keep making it for life, with no harm. Inherited blood conditions and some medicines also raise it.',
      'Ask what the full pattern shows.',
    ),
  },
  haemoglobinS: {
    about: 'Haemoglobin S is the form of haemoglobin made by the sickle cell gene.',
    low: harmless('Most people have none at all.'),
    high: routine(
      'It is found in healthy carriers as well as in sickle cell disease. The amount helps to tell them apart.',
      'Ask what it means for you and your family.',
    ),
  },
  g6pd: {
    about: 'G6PD is an enzyme that protects red blood cells from damage.',
    low: routine(
      'A low level runs in families. Most people feel fine, but broad beans and some medicines can harm their red cells.',
      'Mention it before you start any new medicine.',
    ),
    high: harmless('This mostly reflects young red cells, which hold more of it.'),
  },
  directCoombs: {
    about: 'This looks for antibodies that are stuck to your red blood cells.',
    negative: harmless('Finding none is the usual result.'),
    positive: soon(
      'They can make red cells wear out early. Some medicines and a recent transfusion can also cause it.',
      'It needs to be read with your blood count.',
    ),
  },
  antibodyScreen: {
    about: 'This looks for antibodies against other people’s red blood cells.',
    negative: harmless('Finding none is the usual result.'),
    positive: soon(
      'They can form after a pregnancy or a transfusion. An anti-D injection can also cause it.',
      'The lab usually goes on to find which antibody it is.',
    ),
  },
  sickleScreen: {
    about: 'This looks for the form of haemoglobin that the sickle cell gene makes.',
    negative: harmless('It was not found.'),
    positive: routine(
      'It is found in healthy carriers as well as in sickle cell disease.',
      'A second test tells them apart. Ask what it means for your family.',
    ),
  },
} satisfies PanelWords;
