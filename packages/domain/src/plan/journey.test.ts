import { describe, expect, it } from 'vitest';

import { BERLIN, NEW_YORK, PlanFixture } from '../../test/planFixture';
import {
  agendaOn,
  coursesElsewhere,
  type Handover,
  journeyAnswer,
  pendingActions,
  recentJourney,
  zoneRevisions,
} from '.';

const [LOS_ANGELES, LONDON] = ['America/Los_Angeles', 'Europe/London'];
const hoursOf = (handover: Handover | null | undefined) =>
  (handover!.dueMs - handover!.previousMs!) / 3_600_000;
const moveOf = (phone: PlanFixture) => recentJourney(phone.plan, phone.context)!.moves[0]!;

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

  it('keeps a dose whose local time is long past on arrival, for the nearest local time', () => {
    const phone = new PlanFixture('2027-06-09 22:00', {}, {}, NEW_YORK).at('2027-06-10 06:00');
    const [dose] = phone.actions('2027-06-10');
    expect(phone.travel('Asia/Tokyo').actions('2027-06-10', '2027-06-11')).toMatchObject([
      { id: dose?.id, day: '2027-06-11', time: '08:00' },
    ]);
  });

  it('keeps doses round the clock eight hours apart', () => {
    const phone = new PlanFixture(
      '2027-06-09 07:00',
      { times: ['00:00', '08:00', '16:00'] },
      {},
      LOS_ANGELES,
    );
    phone.at('2027-06-10 06:30').travel(LONDON);
    const dueMs = phone.actions('2027-06-09', '2027-06-12').map(({ dueAt }) => Date.parse(dueAt));
    expect(new Set(dueMs.slice(1).map((ms, index) => (ms - dueMs[index]!) / 3_600_000))).toEqual(
      new Set([8]),
    );
  });

  it.each(['00:30', '03:00', '06:00'])(
    'leaves one dose to ring on landing %s hours after its local time',
    (time) => {
      const phone = new PlanFixture('2027-06-09 07:00', {}, {}, LOS_ANGELES)
        .at(`2027-06-10 ${time}`)
        .travel(LONDON);
      expect(phone.lines('2027-06-10', '2027-06-11')).toEqual(['06-10 16:00 pending', '06-11 08:00 pending']);
    },
  );

  it('offers the neighbouring dose, and follows the choice', () => {
    const phone = new PlanFixture('2027-06-09 07:00', {}, {}, LOS_ANGELES)
      .at('2027-06-10 03:00')
      .travel(LONDON);
    const { taken, others } = moveOf(phone);
    expect([hoursOf(taken), ...others.map(hoursOf)]).toEqual([16, 40]);
    phone.save({ revisions: [journeyAnswer(phone.course, others[0]!, phone.context)] });
    expect(phone.lines('2027-06-10', '2027-06-11')).toEqual(['06-11 08:00 pending']);
  });

  it('asks before a bedtime dose falls in the daytime', () => {
    const phone = new PlanFixture('2027-06-09 07:00', { times: ['23:00'] }, {}, LOS_ANGELES)
      .at('2027-06-10 15:30')
      .travel(LONDON);
    expect(moveOf(phone)).toMatchObject({ needsAnswer: true, others: [{ staying: 1 }] });
    expect(pendingActions(phone.plan, phone.context, { days: 1 })).toMatchObject([
      { day: '2027-06-11', time: '23:00' },
    ]);
  });

  it('keeps the old times and asks where two doses running would have to stay', () => {
    const fields = { times: ['08:00', '20:00'], amounts: [{ time: '08:00', dose: '10 mg' }] };
    const phone = new PlanFixture('2027-06-09 07:00', fields, {}, LOS_ANGELES)
      .at('2027-06-10 06:30')
      .travel(LONDON);
    expect(phone.doses('2027-06-15')).toEqual(['06-15 16:00 10 mg', '06-16 04:00 5 mg']);
    const { taken, others } = moveOf(phone.at('2027-06-15 12:00'));
    expect([taken, hoursOf(others[0])]).toEqual([null, 28]);
    phone.save({ revisions: [journeyAnswer(phone.course, others[0]!, phone.context)] });
    expect(phone.doses('2027-06-15', '2027-06-16')).toEqual(['06-16 08:00 10 mg', '06-16 20:00 5 mg']);
  });

  it('adds no dose to a day of uneven times', () => {
    const phone = new PlanFixture('2027-06-09 07:00', { times: ['08:00', '12:00', '16:00'] }, {}, NEW_YORK);
    expect(phone.at('2027-06-10 09:00').travel(LOS_ANGELES).actions('2027-06-10')).toHaveLength(3);
  });

  it('is not made by signing in somewhere else', () => {
    const tablet = Object.assign(new PlanFixture('2027-06-09 07:00'), { zone: NEW_YORK });
    expect(zoneRevisions(tablet.plan, tablet.context, new Date(0).toISOString())).toEqual([]);
    expect(coursesElsewhere(tablet.plan, tablet.context)).toHaveLength(1);
  });

  it('shows the two doses that a flight east brings closer', () => {
    const phone = new PlanFixture('2027-06-09 07:00', { times: ['08:00', '20:00'] }, {}, NEW_YORK);
    phone.at('2027-06-09 20:00').decide('2027-06-09').at('2027-06-10 01:00').travel(BERLIN);
    expect(recentJourney(phone.plan, phone.context)).toMatchObject({
      zone: BERLIN,
      shiftHours: 6,
      moves: [{ taken: { dueMs: Date.parse('2027-06-10T06:00Z') } }],
    });
    expect(hoursOf(moveOf(phone).taken)).toBe(6);
    expect(recentJourney(phone.plan, phone.at('2027-06-14 07:00').context)).toBeNull();
  });

  it('shows the longer gap after a flight west, and is no news where the clocks are the same', () => {
    const west = new PlanFixture('2027-06-09 07:00').at('2027-06-09 20:00').travel(NEW_YORK);
    expect(recentJourney(west.plan, west.context)).toMatchObject({ shiftHours: -6 });
    expect(hoursOf(moveOf(west).taken)).toBe(30);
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
