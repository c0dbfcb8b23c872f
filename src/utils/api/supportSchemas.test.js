import fc from 'fast-check';
import { SUPPORT_SUBMISSION } from '../../../test/support/apiSamples.js';
import { getFieldErrors } from './getFieldErrors.js';
import { supportSubmissionSchema } from './supportSchemas.js';

const parseWith = override => supportSubmissionSchema.safeParse({ ...SUPPORT_SUBMISSION, ...override });

test.each([
  ['name', 'Enter your name', '   '],
  ['email', 'Enter an address like name@example.com', 'quilter@example'],
  ['email', 'Enter an address like name@example.com', 'a@example.com, b@example.com'],
  ['email', 'Enter an address like name@example.com', 'a@example.com\r\nBcc: b@example.com'],
  ['topic', 'Choose a topic', 'sales'],
  ['message', 'Tell us how we can help', '\0'],
  ['message', 'Keep it to 5000 characters or fewer', 'x'.repeat(5001)],
])('an invalid %s gives "%s"', (field, expectedMessage, value) => {
  expect(getFieldErrors(parseWith({ [field]: value }).error)).toEqual({ [field]: expectedMessage });
});

test('trims the space that a keyboard adds after an email', () => {
  expect(parseWith({ email: "o'test+quilts@mail.example.com " }).data.email).toBe(
    "o'test+quilts@mail.example.com",
  );
});

test('a parsed message has no NUL and survives UTF-8 encoding', () => {
  const unit = fc.constantFrom('a', '\0', '\n', '⅝', '\ud83e', '\uddf5');
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const { message } = parseWith({ message: `🧵${text}` }).data;
      expect(message).toMatch(/^🧵[^\0]*$/);
      expect(Buffer.from(message).toString()).toBe(message);
    }),
  );
});
