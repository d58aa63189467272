import { harmless, routine, soon, type PanelWords } from '../meaning';

export const TRACE_ELEMENTS_WORDS = {
  zinc: {
    about: 'Zinc is a mineral that helps wounds heal and supports your immune system.',
    low: routine(
      'It dips after meals and during infection. A diet short of zinc, or poor uptake in the gut, can also lower it.',
      'Meat, beans, nuts and seeds are good sources.',
    ),
    high: routine(
      'Supplements are the usual reason. Too much over time can drain your copper.',
      'Make a list of the supplements you take.',
    ),
  },
  copper: {
    about: 'Copper is a mineral that your nerves and blood cells need in small amounts.',
    low: routine(
      'Zinc supplements and poor uptake in the gut can lower it. Rarely, an inherited condition is the reason.',
      'Mention any numbness, and any zinc you take.',
    ),
    high: routine(
      'Oestrogen and inflammation are the usual reasons, as both add to the protein that carries it.',
    ),
  },
  caeruloplasmin: {
    about: 'This is the protein that carries most of the copper in your blood.',
    low: routine(
      'A lack of copper or liver trouble can lower it. Rarely, an inherited copper condition is the reason.',
      'A urine copper test can help explain it.',
    ),
    high: routine('It rises with inflammation and with oestrogen. On its own, it rarely matters.'),
  },
  selenium: {
    about: 'Selenium is a mineral that your thyroid and immune system need.',
    low: routine(
      'A diet short of it, poor uptake in the gut, or inflammation can lower it.',
      'Fish, eggs and nuts are good sources.',
    ),
    high: routine(
      'Supplements or a lot of Brazil nuts are the usual reasons. Too much can harm hair, nails and nerves.',
      'Make a list of the supplements you take.',
    ),
  },
  lead: {
    about: 'Lead is a metal that your body does not need and that can do harm.',
    low: harmless('The less there is, the better.'),
    high: soon(
      'Old paint, old pipes, some jobs and some herbal remedies are common sources.',
      'Ask for help to find the source, and whether others at home need a test.',
    ),
  },
  mercury: {
    about: 'Mercury is a metal that gets into the body mostly through food.',
    low: harmless('The less there is, the better.'),
    high: routine(
      'Large fish such as tuna and swordfish are the usual source. Some jobs and skin creams are others.',
      'Mention how often you eat fish, and any tingling or shaking.',
    ),
  },
} satisfies PanelWords;
