import { noConnection, refusal } from '../../test/httpErrors';
import { AppError, describeDelay, describeError, StorageError } from './errors';

test.each([
  ['our own message', new AppError('Choose a date.'), 'Choose a date.'],
  ['the server’s reason', refusal(429, 'Too many codes.'), 'Too many codes.'],
  ['a missing answer', noConnection(), 'No connection. Check your network and try again.'],
  [
    'a server fault',
    refusal(500, 'Internal server error'),
    'The server is having trouble. Try again in a moment.',
  ],
  ['a fault with a cause', refusal(500, 'The file is damaged.', {}, 'file_damaged'), 'The file is damaged.'],
  ['a fault of ours', new TypeError('undefined is not a function'), 'Something went wrong. Try again.'],
])('%s reaches the user as a plain sentence', (_, error, sentence) => {
  expect(describeError(error)).toBe(sentence);
});

test.each([
  [refusal(507), 'The server is full'],
  [refusal(503), 'The server is having trouble'],
  [new StorageError(), 'This device is full'],
  [noConnection(), null],
])('work that waits after “%s” gives as its cause: %s', (error, cause) => {
  expect(describeDelay(error)).toBe(cause);
});
