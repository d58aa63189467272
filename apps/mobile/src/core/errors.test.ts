import { noConnection, refusal } from '../../test/httpErrors';
import { AppError, describeError } from './errors';

test.each([
  ['our own message', new AppError('Choose a date.'), 'Choose a date.'],
  ['the server’s reason', refusal(429, 'Too many codes.'), 'Too many codes.'],
  ['a missing answer', noConnection(), 'No connection. Check your network and try again.'],
  [
    'a server fault',
    refusal(500, 'Internal server error'),
    'The server is having trouble. Try again in a moment.',
  ],
  ['a fault of ours', new TypeError('undefined is not a function'), 'Something went wrong. Try again.'],
])('%s reaches the user as a plain sentence', (_, error, sentence) => {
  expect(describeError(error)).toBe(sentence);
});
