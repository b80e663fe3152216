import { parseNumberInput } from '../numberInput';

describe('parseNumberInput', () => {
  it.each([
    ['1500000', 1_500_000],
    ['1,500,000', 1_500_000],
    [' 1 500 000 ', 1_500_000],
    ['١٬٥٠٠٬٠٠٠', 1_500_000],
    ['۱۵۰', 150],
    ['3.75', 3.75],
    ['3,75', 3.75],
    ['٣٫٧٥', 3.75],
    ['.5', 0.5],
    ['0', 0],
  ])('reads %p as %p', (input, expected) => {
    expect(parseNumberInput(input)).toBe(expected);
  });

  it.each(['', '.', 'abc', '-5', '1e6', '1.2.3', '1,50,0', '15,0000'])('rejects %p', input => {
    expect(parseNumberInput(input)).toBeNull();
  });
});
