import { DAY_MS, HOUR_MS, MINUTE_MS } from '@steadwell/domain/time';

export const KB = 1024;
export const MB = 1024 * KB;

export const MAX_BODY_BYTES = MB;
export const MAX_PUBLIC_BODY_BYTES = 16 * KB;
export const MAX_RECORD_BYTES = 64 * KB;
export const MAX_ACCOUNT_RECORD_BYTES = 250 * MB;

export interface Rate {
  readonly points: number;
  readonly windowMs: number;
  readonly refusal: string;
  /** For a limit that a stranger can use up: how the address's owner gets in without waiting. */
  readonly wayIn?: string;
}

const WRONG_CODES = {
  refusal: 'Too many wrong codes were tried for this address.',
  wayIn: 'send a new code and enter the long one from that e-mail',
};

/** A clinic's patients share one network address, so its limits are far above those of an e-mail address. */
export const RATES = {
  codesPerEmail: {
    points: 20,
    windowMs: HOUR_MS,
    refusal: 'Too many codes were sent to this address.',
    wayIn: 'enter the long code from the latest e-mail',
  },
  codesPerNetwork: {
    points: 1000,
    windowMs: 10 * MINUTE_MS,
    refusal: 'Too many sign-ins from this network.',
  },
  guessesPerHour: { points: 10, windowMs: HOUR_MS, ...WRONG_CODES },
  guessesPerDay: { points: 30, windowMs: DAY_MS, ...WRONG_CODES },
  guessesPerNetwork: {
    points: 500,
    windowMs: 10 * MINUTE_MS,
    refusal: 'Too many wrong codes from this network.',
  },
  authenticatorGuesses: {
    points: 10,
    windowMs: DAY_MS,
    refusal: 'Too many wrong authenticator codes.',
    wayIn: 'enter a recovery code',
  },
  requests: { points: 20_000, windowMs: MINUTE_MS, refusal: 'Too many requests.' },
  uploads: { points: 3000, windowMs: HOUR_MS, refusal: 'Too many uploads.' },
  conversions: { points: 120, windowMs: 10 * MINUTE_MS, refusal: 'Too many photos were opened.' },
  exports: { points: 10, windowMs: HOUR_MS, refusal: 'Your data was downloaded too often.' },
} satisfies Record<string, Rate>;

export type RateName = keyof typeof RATES;
