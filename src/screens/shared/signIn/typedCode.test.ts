import { expect, test } from 'vitest';
import { codeIn } from './typedCode';

test.each(['01234567', ' 0123 4567\n', '0123-4567', '01234567 is your code. It works for 10 minutes.'])(
  'the code is found in %j',
  (typed) => {
    expect(codeIn(typed)).toBe('01234567');
  },
);

test.each(['', '1234567', '123456789', 'code'])(
  '%j holds no code, so it costs none of the five tries',
  (typed) => {
    expect(codeIn(typed)).toBeUndefined();
  },
);
