import { getSpokenForms } from './spokenForms';

describe('getSpokenForms', () => {
  it.each([
    ['"Hello,"', 'hello'],
    ['don’t', "don't"],
    ['so-called', 'so called'],
    ['Zoë', 'zoe'],
    ['Москва', 'moskva'],
    ['R&D', 'r and d'],
    ['42', 'forty two'],
    ['150', 'a hundred and fifty'],
    ['1,000,000', 'one million'],
    ['3.14', 'three point one four'],
    ['15%', 'fifteen percent'],
    ['$20', 'twenty dollars'],
    ['£9.99', 'nine ninety nine'],
    ['£4.50,', 'four pounds fifty'],
    ['$9.05', 'nine dollars and five cents'],
    ['£0.50', 'fifty pence'],
    ['€50k', 'fifty thousand euros'],
    ['1,500', 'fifteen hundred'],
    ['1999', 'nineteen ninety nine'],
    ['2005', 'two thousand five'],
    ['2024', 'twenty twenty four'],
    ['1990s', 'nineteen nineties'],
    ['21st', 'twenty first'],
    ['9:05', 'nine oh five'],
    ['9:00', 'nine'],
    ['007', 'oh oh seven'],
    ['20°', 'twenty degrees'],
    ['B2B', 'b two b'],
  ])('reads %s as "%s"', (word, expectedForm) => {
    expect(getSpokenForms(word)).toContain(expectedForm);
  });

  it('does not read an emoji', () => {
    expect(getSpokenForms('great👍🏽')).toEqual(['great']);
  });

  it('limits a word of many numbers to 8 forms', () => {
    expect(getSpokenForms('123-456-789-123-456-789')).toHaveLength(8);
  });
});
