import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { DateField } from '../pickers';
import { renderUi } from './renderUi';

function openCalendar(props: Partial<ComponentProps<typeof DateField>> = {}): jest.Mock {
  const onChange = jest.fn();
  renderUi(<DateField label="Date" value="2027-03-11" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: /^Date:/ }));
  return onChange;
}

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function pressOption(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('radio', { name }));
}

test('the calendar opens with the value selected', () => {
  openCalendar();

  expect(screen.getByRole('radio', { name: 'Thursday, March 11' })).toBeChecked();
});

test('the next month after December is in the next year', () => {
  const onChange = openCalendar({ value: '2026-12-31' });

  pressButton('Next month');
  pressOption('Friday, January 1');

  expect(onChange).toHaveBeenCalledWith('2027-01-01');
});

test('choosing a year keeps the month, and offers its leap day', () => {
  const onChange = openCalendar({ value: '2027-02-11' });

  pressButton(/choose a year/);
  pressOption('2008');
  pressOption('Friday, February 29');

  expect(onChange).toHaveBeenCalledWith('2008-02-29');
});

test('choosing a year stops at the month of maxDate', () => {
  openCalendar({ value: '2026-11-11', maxDate: '2027-03-11' });

  pressButton(/choose a year/);
  pressOption('2027');

  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});

test('only the days from minDate to maxDate are enabled', () => {
  openCalendar({ minDate: '2027-03-10', maxDate: '2027-03-12' });

  expect(screen.getAllByRole('radio', { disabled: false })).toHaveLength(3);
});

test.each(['Previous month', 'Next month'])('"%s" is disabled at the limit', (name) => {
  openCalendar({ minDate: '2027-03-10', maxDate: '2027-03-12' });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
