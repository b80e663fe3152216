import { parseCodeInput } from '../domain/oneTimeCode';

it.each([
  ['a typed digit', '123', '12', '123'],
  ['a deleted digit', '1', '12', '1'],
  ['Arabic digits', '١٢٣٤٥٦', '', '123456'],
  ['a pasted code with spaces', ' 123 456\n', '', '123456'],
  ['a pasted mail', 'Your code: 123456. It works within 10 minutes.', '', '123456'],
  ['a code pasted after typed digits', '99123456', '99', '123456'],
  ['a seventh digit', '1234567', '123456', '123456'],
])('parses %s', (_input, text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
