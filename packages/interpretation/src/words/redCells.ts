import { harmless, routine, soon, type PanelWords } from '../meaning';

export const RED_CELLS_WORDS = {
  haemoglobin: {
    about: 'Haemoglobin is the protein in red blood cells that carries oxygen around your body.',
    low: soon(
      'A low level can leave you tired or short of breath. Common reasons are a lack of iron, vitamin B12 or folate, blood loss, or a long-term illness.',
      'Iron and vitamin tests can help find the reason.',
    ),
    high: routine(
      'Common reasons are drinking too little, smoking, or living in the mountains. Less often, the body makes too many red cells.',
      'A repeat test, when you have had enough to drink, shows if it lasts.',
    ),
  },
  haematocrit: {
    about: 'Haematocrit is the share of your blood that is red cells.',
    low: routine(
      'It tends to follow haemoglobin. A lack of iron or vitamins, blood loss and extra fluid in the body can all lower it.',
      'Ask whether your iron should be checked.',
    ),
    high: routine(
      'Often the blood was just short of water that day. Smoking and lung problems can also raise it.',
      'A repeat blood count can tell these apart.',
    ),
  },
  redCells: {
    about: 'This counts the red cells, which take oxygen from your lungs to the rest of your body.',
    low: routine(
      'The count can drop after blood loss, or when the body lacks iron, vitamin B12 or folate.',
      'It is best read together with your haemoglobin.',
    ),
    high: routine(
      'Drinking too little and smoking are common reasons. Some people are born with many small red cells.',
      'It is best read together with your haemoglobin and cell size.',
    ),
  },
  mcv: {
    about: 'MCV is the average size of your red blood cells.',
    low: routine(
      'Small cells most often come from a lack of iron. They can also run in families, as in thalassaemia trait.',
      'A ferritin test shows how much iron you have in store.',
    ),
    high: routine(
      'Large cells can come from a lack of vitamin B12 or folate. Alcohol, a slow thyroid and some medicines can do the same.',
      'Vitamin B12 and folate are the usual first checks.',
    ),
  },
  mch: {
    about: 'MCH is how much haemoglobin an average red blood cell holds.',
    low: routine(
      'Cells hold less when iron is short. A trait that runs in families can have the same effect.',
      'An iron check can help explain it.',
    ),
    high: routine(
      'This mostly means the cells are large. A lack of vitamin B12 or folate, or alcohol, can be the reason.',
      'It is best read together with your cell size (MCV).',
    ),
  },
  mchc: {
    about: 'MCHC shows how tightly your red blood cells are packed with haemoglobin.',
    low: routine(
      'Pale, loosely packed cells are often linked to a lack of iron.',
      'On its own, a small shift rarely means much.',
    ),
    high: routine(
      'This is often an effect of the sample, such as fat in the blood or cells that clump. Rarely, the red cells have a rounder shape.',
      'A fresh sample often settles it.',
    ),
  },
  rdw: {
    about: 'RDW shows how much your red blood cells differ in size.',
    low: harmless('It means your red cells are very even in size, which is harmless.'),
    high: routine(
      'Mixed sizes can be an early sign that iron, vitamin B12 or folate is running short. They are also seen while a shortage is being treated.',
      'It is best read with the rest of your blood count.',
    ),
  },
  rdwSd: {
    about: 'RDW-SD is the size gap between your smaller and larger red blood cells.',
    low: harmless(
      'It means your red cells are alike in size, or on the small side. On its own that is harmless.',
    ),
    high: routine(
      'A wide gap can go with a lack of iron or B vitamins, or with new cells made after blood loss.',
      'It is best read with the rest of your blood count.',
    ),
  },
  reticulocytesPercent: {
    about: 'This is the share of your red blood cells that are newly made.',
    low: routine(
      'The marrow may be making red cells slowly. A lack of iron or B vitamins, or kidney trouble, can be why.',
      'It matters most when haemoglobin is low too.',
    ),
    high: routine(
      'The body is replacing red cells quickly. This is seen after blood loss, after starting iron, or when cells wear out early.',
    ),
  },
  reticulocytes: {
    about: 'Reticulocytes are young red blood cells. Their number shows how fast your marrow is working.',
    low: routine(
      'Fewer are made when iron or B vitamins are short, in kidney disease, and with some medicines.',
      'It matters most when haemoglobin is low too.',
    ),
    high: routine(
      'The marrow makes extra after blood loss, when a shortage is treated, or when red cells wear out early.',
    ),
  },
  reticulocyteHb: {
    about: 'This shows how much iron reached your newest red blood cells in the last few days.',
    low: routine(
      'It can be an early sign that iron is running short. An inherited trait can also lower it.',
      'A ferritin test can add to the picture.',
    ),
    high: routine('This tends to go with large red cells, as when vitamin B12 or folate is short.'),
  },
  immatureReticulocytes: {
    about: 'This is the share of your young red blood cells that have only just left the marrow.',
    low: harmless('The marrow is working at a calm pace. On its own, this says little.'),
    high: routine(
      'The marrow has just sped up. This is common after blood loss or at the start of iron treatment.',
    ),
  },
  nucleatedRedCellsPercent: {
    about: 'This compares very young red cells, which still have a core, with your white cells.',
    low: harmless('Adults are not expected to have any in their blood.'),
    high: soon(
      'They can spill into the blood when the marrow is under strain, as after heavy bleeding or a severe illness.',
      'A look at your blood under a microscope can help explain it.',
    ),
  },
  nucleatedRedCells: {
    about: 'This counts very young red cells, which mostly stay inside the marrow.',
    low: harmless('Finding few or none is what is expected in adults.'),
    high: soon(
      'They can appear after heavy bleeding, a severe illness or a lack of oxygen, and in some marrow conditions.',
      'A look at your blood under a microscope can help explain it.',
    ),
  },
} satisfies PanelWords;
