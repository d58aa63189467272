import { routine, type PanelWords } from '../meaning';

export const IRON_WORDS = {
  ferritin: {
    about: 'Ferritin shows how much iron your body has in store.',
    low: routine(
      'Low stores can leave you tired. Common reasons are blood loss, too little iron in food, or a gut that absorbs it poorly.',
      'It is worth finding the reason before you start on iron.',
    ),
    high: routine(
      'It rises with infection, inflammation, alcohol and fat in the liver. Less often, the body stores too much iron.',
      'A test called transferrin saturation helps to tell these apart.',
    ),
  },
  iron: {
    about:
      'This is the iron moving through your blood at the time of the test. It swings a lot during the day.',
    low: routine(
      'It dips with any infection, and when iron stores are running short.',
      'Ferritin is a better guide to your stores.',
    ),
    high: routine(
      'An iron tablet or an iron-rich meal before the test often raises it. Less often, the body takes in too much iron.',
      'A repeat test before breakfast tells more.',
    ),
  },
  tibc: {
    about: 'TIBC shows how much iron your blood could carry if it were full.',
    low: routine(
      'It falls with inflammation, liver trouble, a poor diet or very full iron stores.',
      'It is best read with your ferritin.',
    ),
    high: routine(
      'The body makes more room to carry iron when its stores run short. Oestrogen has the same effect.',
      'It is best read with your ferritin.',
    ),
  },
  uibc: {
    about: 'UIBC is the spare room your blood has for carrying iron.',
    low: routine(
      'There is little spare room after an iron tablet, with inflammation, or when the body holds extra iron.',
      'It is best read with your ferritin.',
    ),
    high: routine(
      'A lot of spare room often means that iron is running short.',
      'It is best read with your ferritin.',
    ),
  },
  transferrin: {
    about: 'Transferrin is the protein that carries iron through your blood.',
    low: routine(
      'Inflammation, liver trouble, a poor diet or very full iron stores can lower it.',
      'It is best read with your ferritin.',
    ),
    high: routine(
      'The liver makes more when iron is short. Oestrogen also raises it.',
      'It is best read with your ferritin.',
    ),
  },
  transferrinSaturation: {
    about: 'This shows how full your blood’s iron carriers are.',
    low: routine(
      'Little iron is reaching your cells. Empty stores and inflammation are the usual reasons.',
      'Ferritin helps to tell these apart.',
    ),
    high: routine(
      'An iron tablet before the test can raise it. If it stays high, the body may take in too much iron, which runs in families.',
      'A repeat test before breakfast is the usual next step.',
    ),
  },
  transferrinReceptor: {
    about: 'This shows how hungry your cells are for iron. Inflammation has little effect on it.',
    low: routine('It can be low when iron is plentiful, or when the marrow makes few red cells.'),
    high: routine(
      'It rises when cells are short of iron, or when the marrow makes red cells fast.',
      'It is best read with your ferritin.',
    ),
  },
  haptoglobin: {
    about: 'Haptoglobin is a protein that catches haemoglobin from broken red cells.',
    low: routine(
      'It gets used when red cells wear out early. Liver trouble, long runs and family traits can also lower it.',
      'It needs to be read with your blood count.',
    ),
    high: routine('It rises with any infection or inflammation, and settles afterwards.'),
  },
} satisfies PanelWords;
