import { emailSchema, optionalEmailSchema } from '../emailSchema';

test.each(["o'brien+u18@example.co.uk", 'bea.ibáñez@example.com', 'jonas@tsv-münchen.de'])(
  '%s is valid',
  (address) => {
    expect(emailSchema.parse(address)).toBe(address);
  },
);

test.each([
  'alex.example.com',
  'alex@example',
  'alex@example..com',
  'alex@-example.com',
  'alex@example.com,',
  '.alex@example.com',
  'alex kim@example.com',
  '"alex"@example.com',
  'alex@sam@example.com',
  `${'a'.repeat(65)}@example.com`,
])('%s is invalid', (address) => {
  expect(emailSchema.safeParse(address).success).toBe(false);
});

test('an address is trimmed and in lower case', () => {
  expect(emailSchema.parse(' Alex@Example.com ')).toBe('alex@example.com');
});

test('a blank optional address is null', () => {
  expect(optionalEmailSchema.parse(' ')).toBeNull();
});
