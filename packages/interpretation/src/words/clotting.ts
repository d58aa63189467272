import { harmless, routine, soon, today, type PanelWords } from '../meaning';

export const CLOTTING_WORDS = {
  prothrombinTime: {
    about: 'This is how many seconds your blood takes to clot along one of its main routes.',
    low: harmless('A slightly quick time is rarely a concern.'),
    high: soon(
      'Blood thinners such as warfarin are meant to slow it. A lack of vitamin K or liver trouble can too.',
      'Get care at once for bleeding that won’t stop.',
    ),
  },
  prothrombinActivity: {
    about: 'This gives your blood’s clotting power as a share of the usual.',
    low: soon(
      'Your blood clots more slowly. Blood thinners are meant to do this. A lack of vitamin K or liver trouble can too.',
      'Get care at once for bleeding that won’t stop.',
    ),
    high: harmless('Clotting a little faster than the lab’s standard is rarely a concern.'),
  },
  inr: {
    about: 'INR compares how long your blood takes to clot with the usual time.',
    low: routine(
      'This is harmless if you take no blood thinner. On warfarin, it means less protection from clots.',
      'If you take warfarin, tell your clinic.',
    ),
    high: soon(
      'Warfarin is meant to raise it, and then your own target applies. Liver trouble or a lack of vitamin K can also raise it.',
      'Get care at once for bleeding that won’t stop.',
    ),
    caveat: 'If you take warfarin, go by your own target and not by this range.',
  },
  aptt: {
    about: 'APTT times how fast your blood clots along the route that heparin acts on.',
    low: harmless('A quick time mostly comes from how the sample was drawn, or from a recent illness.'),
    high: soon(
      'Blood thinners or a tube that was not full can slow it. So can some antibodies, or a lack of a clotting protein.',
      'Mention easy bleeding, and any planned surgery.',
    ),
  },
  thrombinTime: {
    about: 'This times the last step of making a blood clot.',
    low: harmless('A quick time is rarely a concern.'),
    high: routine(
      'Some blood thinners slow it a great deal. So does a lack of the clotting protein fibrinogen.',
      'Mention any blood thinner or easy bleeding.',
    ),
  },
  fibrinogen: {
    about: 'Fibrinogen is the protein that forms the mesh of a blood clot.',
    low: soon(
      'Liver trouble, recent heavy bleeding or a family trait can lower it.',
      'Mention easy bruising or bleeding.',
    ),
    high: routine(
      'It rises with infection, inflammation and smoking.',
      'A repeat test when you are well tells more.',
    ),
  },
  dDimerFeu: {
    about: 'D-dimer is a scrap left over when your body clears a blood clot.',
    low: harmless('A low level makes a fresh clot less likely.'),
    high: today(
      'Age, infection, injury and surgery all raise it. So can a clot, and this test can’t tell which.',
      'Call emergency services if you have chest pain or are short of breath.',
    ),
    caveat: 'Still get care at once if you have chest pain, trouble breathing or a swollen leg.',
  },
  dDimerDdu: {
    about: 'D-dimer is a small piece of protein that is set free as a blood clot dissolves.',
    low: harmless('A low level makes a fresh clot less likely.'),
    high: today(
      'Age, infection, injury and surgery all raise it. So can a clot, and this test can’t tell which.',
      'Call emergency services if you have chest pain or are short of breath.',
    ),
    caveat: 'Still get care at once if you have chest pain, trouble breathing or a swollen leg.',
  },
  antithrombin: {
    about: 'Antithrombin is one of your body’s own brakes on clotting.',
    low: routine(
      'Heparin, a recent clot, and liver or kidney trouble can lower it. A lack that runs in families makes clots more likely.',
      'It needs a repeat test before it means anything lasting.',
    ),
    high: harmless('A high level is not known to do harm.'),
  },
  proteinC: {
    about: 'Protein C helps to stop your blood from clotting too much.',
    low: routine(
      'Warfarin, a lack of vitamin K and liver trouble can lower it. A lack that runs in families makes clots more likely.',
      'Mention any clots in you or your family.',
    ),
    high: harmless('A high level is not known to do harm.'),
  },
  proteinS: {
    about: 'Protein S works with protein C to keep clotting in check.',
    low: routine(
      'Warfarin, oestrogen and a recent illness can lower it. A lack that runs in families makes clots more likely.',
      'Mention any clots in you or your family.',
    ),
    high: harmless('A high level is not known to do harm.'),
  },
  factorVIII: {
    about: 'Factor VIII is one of the proteins that your blood needs to clot.',
    low: soon(
      'A low level mostly runs in families and can make you bleed for longer. It runs a little lower in blood group O.',
      'Mention it before any surgery or dental work.',
    ),
    high: routine(
      'Stress, exercise and inflammation raise it for a while. If it stays high, clots are a little more likely.',
    ),
  },
  antiXa: {
    about: 'Anti-Xa shows how strongly a heparin blood thinner is working.',
    low: soon('You may have less protection from clots. The timing of the test matters a great deal.'),
    high: soon(
      'The effect is strong, which makes bleeding more likely. Slow kidneys or the timing of the test can be why.',
      'Get care at once for bleeding that won’t stop.',
    ),
  },
  lupusAnticoagulant: {
    about: 'Despite its name, this antibody can make blood clot more easily.',
    negative: harmless('Having little or none is the usual result.'),
    positive: routine(
      'An infection or a blood thinner can cause it. It matters if it is still there three months later.',
      'Mention any past clots or lost pregnancies.',
    ),
  },
} satisfies PanelWords;
