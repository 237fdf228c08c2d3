import { phoneSchema } from './phone';

test.each([
  '',
  ' ',
  '09012345678',
  '０３（１２３４）５６７８',
  '090ー1234ー5678',
  '+81 3-1234-5678',
  '+81 (0)3 1234 5678',
])('"%s" is accepted', (text) => {
  expect(phoneSchema.safeParse(text).success).toBe(true);
});

test.each(['-', '1234', '312345678', '03-1234-567x', '090123456789'])('"%s" is refused', (text) => {
  expect(phoneSchema.safeParse(text).error.issues[0].message).toMatch(/10 or 11 digits/);
});
