import { describe, expect, it } from 'vitest';

import { typed } from '../../test/typed';
import { readReport } from '../readReport';

const dateIn = (head: string) => readReport(typed(`${head}\n\nSodium 140 mmol/L 135-145`)).sampleDate;

describe('the collection date', () => {
  it.each([
    ['DOB: 30/01/1966   Collected: 04/03/2024 08:20   Reported: 05/03/2024', '2024-03-04'],
    ['DOB: 01/30/1966   Collected: 04/03/2024', '2024-04-03'],
    ['Collected: 04/03/2024   Reported: 04/05/2024', '2024-04-03'],
    ['Austin, TX 78701\nCollected: 04/03/2024', '2024-04-03'],
    ['Fecha de toma de muestra: 04/03/2024', '2024-03-04'],
    ['Eingang: 05.03.24   Entnahme: 04.03.24', '2024-03-04'],
    ['Né le 01-02-1960, prélevé le 1er août 2024 à 07h35', '2024-08-01'],
    ['Collected     :     2024/03/04', '2024-03-04'],
    ['Collected on March 4th, 2024', '2024-03-04'],
    ['Sample taken 04-MAR-24', '2024-03-04'],
    ['Collected:27/08/202408:20', '2024-08-27'],
    ['Birth date      Collected       Printed\n1970-01-01      2024-03-04      2024-03-09', '2024-03-04'],
    ['Received: 2024-03-05', '2024-03-05'],
    ['COLL: 08/27/24-1410     RECD: 08/28/24-0622', '2024-08-27'],
    ['17-Sep-2024    Potassium    4.1    mmol/L    3.5 - 5.3', '2024-09-17'],
  ])('in "%s" is %s', (head, date) => {
    expect(dateIn(head)).toBe(date);
  });

  it.each(['en', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'tr'])(
    'is read with each month named in %s',
    (language) => {
      const days = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2024, month, 9)));
      const named = days.map((day) =>
        day.toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' }),
      );
      expect(named.map((text) => dateIn(`Collected: ${text}`))).toEqual(
        days.map((day) => day.toISOString().slice(0, 10)),
      );
    },
  );

  it.each([
    'Collected: 04/03/2024',
    'Collected: 31/02/2024',
    'Date of birth: 1970-01-01   Printed: 2024-03-09',
  ])('is not guessed from "%s"', (head) => {
    expect(dateIn(head)).toBeNull();
  });
});
