import { describe, expect, it } from 'vitest';

import { arrange } from './arrange';

/** In order of arrival. An id starts with its patient's letter. */
function orderOf(...arrivals) {
  const waiting = arrivals.map(([id, urgency, batchId = null], minute) => ({
    id,
    urgency,
    batchId,
    userId: id[0],
    work: 'review',
    waitingSince: new Date(minute * 60_000),
  }));
  return arrange(waiting).map((entry) => entry.map(({ id }) => id).join('+'));
}

describe('the order of the queue', () => {
  it('goes by urgency and then by the wait', () => {
    expect(
      orderOf(
        ['a', 'none'],
        ['b', 'routine'],
        ['c', 'routine'],
        ['d', 'days'],
        ['e', 'today'],
        ['f', 'emergency'],
      ),
    ).toEqual([...'fedbca']);
  });

  it('keeps one patient’s reports together', () => {
    expect(
      orderOf(['a1', 'routine'], ['b1', 'routine'], ['a2', 'none'], ['c1', 'none'], ['c2', 'today']),
    ).toEqual(['c2', 'c1', 'a1', 'a2', 'b1']);
  });

  it('puts nobody’s routine report before another’s emergency', () => {
    expect(orderOf(['a1', 'emergency'], ['a2', 'routine'], ['b1', 'emergency'])).toEqual(['a1', 'b1', 'a2']);
  });

  it('makes one entry of a batch, at the place of its most pressing report', () => {
    expect(orderOf(['b1', 'days'], ['a1', 'none', 'x'], ['a2', 'today', 'x'])).toEqual(['a2+a1', 'b1']);
  });
});
