import { chooseColumn } from '../importOptions';
import { formatColumnLetters } from '../importText';
import { describeProblem } from '../problemText';

test('column letters continue past Z as in a spreadsheet', () => {
  expect([0, 25, 26, 51, 52].map(formatColumnLetters)).toEqual(['A', 'Z', 'AA', 'AZ', 'BA']);
});

test('a problem that keeps its row says so', () => {
  const text = describeProblem({
    rowNumber: 4,
    columnIndex: 2,
    field: 'comment',
    code: 'invalidText',
    value: 'Long',
    isRowSkipped: false,
  });

  expect(text).toBe(
    'Comment must be plain text of up to 280 characters. The rest of the row is imported.',
  );
});

test('a new date column drops the date order of the previous one', () => {
  const options = chooseColumn({ dateOrder: 'dayFirst' }, { index: 3, field: 'date' });

  expect(options.dateOrder).toBeUndefined();
});
