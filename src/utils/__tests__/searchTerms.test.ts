import { filterByQuery } from '../searchTerms';

test.each([
  ['oats rice', 'buy oats and brown rice', true],
  ['rice, oats', 'buy oats\nand brown rice', true],
  ['Q4 budget', 'Q4-budget-final.pdf', true],
  ['budget_q4', 'The Q4 budget', true],
  ["don't", 'I don’t know', true],
  ['dont', "I don't know", true],
  ['会議、渋谷', '明日は渋谷で会議です', true],
  ['ข้าว กิน', 'กินข้าวด้วยกัน', true],
  ['3.14', 'pi is 3.14', true],
  [':)', 'thanks :)', true],
  ['oats rice', 'buy oats', false],
  ['3.14', '14 of 3', false],
  ['C#', 'a cat', false],
  [':D', 'good', false],
])('query %j matches %j: %s', (query, text, expectedResult) => {
  expect(filterByQuery([text], query, String).length > 0).toBe(expectedResult);
});
