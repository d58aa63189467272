import { describe, expect, it } from 'vitest';

import { BERLIN, NEW_YORK, PlanFixture } from '../../test/planFixture';
import { agendaOn, recentJourney, zoneRevisions } from '.';

describe('a journey', () => {
  it.each([
    ['follows the phone', null, '20:00'],
    ['stays on its home clock', BERLIN, '14:00'],
  ])('leaves one dose for the date when the item %s', (_, homeZone, time) => {
    const phone = new PlanFixture('2027-06-09 07:00', { times: ['20:00'], homeZone });
    phone.at('2027-06-10 18:00').travel(NEW_YORK);
    expect(phone.lines('2027-06-09', '2027-06-10')).toEqual(['06-09 20:00 missed', `06-10 ${time} pending`]);
  });

  it('puts a home-clock dose on the day where the traveller meets it', () => {
    const phone = new PlanFixture('2027-06-09 12:00', { times: ['02:00'], homeZone: BERLIN }).travel(
      NEW_YORK,
    );
    expect(agendaOn(phone.plan, '2027-06-11', phone.context).planned).toMatchObject([
      { date: '2027-06-12', time: '20:00' },
    ]);
  });

  it('keeps a dose whose local time is long past on arrival', () => {
    const phone = new PlanFixture('2027-06-09 22:00', {}, {}, NEW_YORK)
      .at('2027-06-10 06:00')
      .travel('Asia/Tokyo');
    expect(phone.lines('2027-06-10', '2027-06-11')).toEqual(['06-10 21:00 pending', '06-11 08:00 pending']);
  });

  it('shows the two doses that a flight east brings closer', () => {
    const phone = new PlanFixture('2027-06-09 07:00', { times: ['08:00', '20:00'] }, {}, NEW_YORK);
    phone.at('2027-06-09 20:00').decide('2027-06-09').at('2027-06-10 01:00').travel(BERLIN);
    expect(recentJourney(phone.plan, phone.context)).toMatchObject({
      zone: BERLIN,
      shiftHours: 6,
      closerDoses: [{ hoursApart: 6, usualHoursApart: 12, later: { day: '2027-06-10', time: '08:00' } }],
    });
    expect(recentJourney(phone.plan, phone.at('2027-06-14 07:00').context)).toBeNull();
  });

  it('warns of nothing after a flight west, and is no news where the clocks are the same', () => {
    const west = new PlanFixture('2027-06-09 07:00').travel(NEW_YORK);
    expect(recentJourney(west.plan, west.context)).toMatchObject({ shiftHours: -6, closerDoses: [] });
    const paris = new PlanFixture('2027-06-09 07:00').travel('Europe/Paris');
    expect(recentJourney(paris.plan, paris.context)).toBeNull();
  });

  it('is not undone by a tablet left at home', () => {
    const phone = new PlanFixture('2027-06-09 07:00');
    const tablet = phone.secondDevice();
    const atHomeSince = tablet.now.toISOString();
    tablet.pull(phone.at('2027-06-10 18:00').travel(NEW_YORK)).at('2027-06-11 09:00');
    expect(zoneRevisions(tablet.plan, tablet.context, atHomeSince)).toEqual([]);
  });
});
