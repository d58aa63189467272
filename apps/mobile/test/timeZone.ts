// Jest gives tests a copy of `process`, and Node watches only the real one for a change of zone.
const { env } = jest.requireActual('node:vm').runInThisContext('process');
const homeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Moves the device to another zone until the test ends. */
export function travelTo(zone: string) {
  env.TZ = zone;
}

afterEach(() => travelTo(homeZone));
