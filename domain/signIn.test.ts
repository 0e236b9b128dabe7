import { codeSchema, emailSchema } from './signIn';

it.each([
  ' Sam@Example.COM ',
  'sam@example.com\r\n',
  '\u202Asam@example.com\u202C',
  'ｓａｍ＠example.com',
])('normalises the address %j', input => {
  expect(emailSchema.parse(input)).toBe('sam@example.com');
});

it.each([
  '',
  'sam',
  'sam@example',
  'sam@example.com, eve@example.com',
  'sam@example.com\r\nBcc: eve@example.com',
])('rejects the address %j', input => {
  expect(emailSchema.safeParse(input).success).toBe(false);
});

it.each(['123 456', '123-456', ' 123456\n', '123\u00A0456', '１２３４５６'])(
  'normalises the code %j',
  input => {
    expect(codeSchema.parse(input)).toBe('123456');
  },
);

it.each(['12345', '1234567', '12345a'])('rejects the code %j', input => {
  expect(codeSchema.safeParse(input).success).toBe(false);
});
