import { harmless, routine, soon, type PanelWords } from '../meaning';

export const VITAMINS_WORDS = {
  vitaminD: {
    about: 'Vitamin D helps keep your bones and muscles strong. Your skin makes it in sunlight.',
    low: routine(
      'This is very common, most of all in winter, with darker skin, or with little time outdoors. It is mostly easy to put right.',
      'Ask whether a supplement would suit you.',
    ),
    high: soon(
      'This nearly always comes from supplements. Too much can raise the calcium in your blood.',
      'Make a list of the supplements you take.',
    ),
  },
  vitaminD3: {
    about: 'This is the stored form of vitamin D that comes from sunlight and animal foods.',
    low: routine(
      'This is common in winter, with darker skin, or with little time outdoors. Over time it can weaken bones.',
      'Ask whether a supplement would suit you.',
    ),
    high: soon(
      'Supplements are nearly always the reason. Too much can raise the calcium in your blood.',
      'Make a list of the supplements you take.',
    ),
  },
  activeVitaminD: {
    about: 'This is vitamin D after your kidneys have switched it on. It does not show your stores.',
    low: routine(
      'Slow kidneys or slow parathyroid glands can lower it.',
      'It is best read with your calcium.',
    ),
    high: routine(
      'Busy parathyroid glands, some kinds of inflammation and some medicines can raise it.',
      'It is best read with your calcium.',
    ),
  },
  vitaminB12: {
    about: 'Vitamin B12 keeps your nerves healthy and helps you make red blood cells.',
    low: soon(
      'A diet with few animal foods, or a gut that absorbs it poorly, can lower it. So can metformin and stomach acid medicine. It is very treatable.',
      'Mention any tingling, numbness or memory trouble.',
    ),
    high: routine(
      'Supplements or injections are the usual reason, and that is harmless. Without them, it can reflect a liver, kidney or blood condition.',
      'Say whether you take any.',
    ),
  },
  folate: {
    about: 'Folate is a B vitamin that your body needs to make new cells.',
    low: routine(
      'Eating few greens and beans, alcohol, and some medicines can lower it.',
      'Vitamin B12 should be checked before you start on folic acid.',
    ),
    high: harmless('This mostly comes from supplements, fortified food or a recent meal.'),
  },
  redCellFolate: {
    about: 'This shows your supply of the B vitamin folate over the past few months.',
    low: routine(
      'A diet short of greens and beans, alcohol, or poor uptake in the gut can lower it.',
      'Vitamin B12 should be checked before you start on folic acid.',
    ),
    high: harmless('Supplements or fortified foods are the usual reason.'),
  },
  methylmalonicAcid: {
    about: 'This acid collects when your cells are short of vitamin B12.',
    low: harmless('It suggests that your cells get enough vitamin B12.'),
    high: routine(
      'A lack of vitamin B12 is the usual reason. Slow kidneys can also raise it.',
      'Mention any tingling, numbness or memory trouble.',
    ),
  },
  vitaminA: {
    about: 'Vitamin A supports your eyes, skin and immune system.',
    low: routine(
      'It dips during infection, and when the gut absorbs fat poorly.',
      'Mention any trouble seeing in dim light.',
    ),
    high: soon(
      'Supplements, cod liver oil or a lot of liver can raise it. Too much can harm the liver and bones.',
      'Make a list of the supplements you take.',
    ),
  },
  vitaminE: {
    about: 'Vitamin E protects your nerves and other cells from wear.',
    low: routine(
      'This is mostly seen when the gut absorbs fat poorly, or blood fats are low.',
      'Mention any numbness or greasy stools.',
    ),
    high: routine(
      'Supplements or high blood fats are the usual reasons. A lot of it can make you bleed more easily.',
      'Say so if you take a blood thinner.',
    ),
  },
  vitaminB1: {
    about: 'Vitamin B1, or thiamine, helps your nerves and heart turn food into energy.',
    low: soon(
      'Alcohol, a poor diet, being sick often and weight loss surgery can lower it.',
      'Get care at once if you feel confused or unsteady.',
    ),
    high: harmless('This mostly comes from supplements. Your body passes the extra in urine.'),
  },
  vitaminB6: {
    about: 'Vitamin B6 helps your nerves work and your body use protein.',
    low: routine(
      'A poor diet, alcohol, inflammation and some medicines can lower it.',
      'Fish, beans and bananas are good sources.',
    ),
    high: routine(
      'Supplements and energy drinks are the usual reasons. Too much over months can harm the nerves.',
      'Mention any tingling, and list what you take.',
    ),
  },
  vitaminC: {
    about: 'Vitamin C helps wounds heal and keeps your gums and skin healthy.',
    low: routine(
      'Smoking and eating little fresh food can lower it. It also fades fast in the tube.',
      'Mention any bleeding gums or easy bruising.',
    ),
    high: harmless('This mostly reflects a recent supplement. Your body passes the extra in urine.'),
  },
  activeB12: {
    about: 'This is the part of your vitamin B12 that your cells can use.',
    low: routine(
      'A diet with few animal foods, or a gut that absorbs it poorly, can lower it.',
      'Mention any tingling, numbness or memory trouble.',
    ),
    high: harmless('Supplements are the usual reason, and that is harmless.'),
  },
} satisfies PanelWords;
