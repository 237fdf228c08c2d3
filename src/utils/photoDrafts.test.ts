import { z } from 'zod';

import { zShopInput, zWorkRecordInput } from '../services/generated/zod.gen';
import { MAX_PHOTO_COUNT } from './photoDrafts';

test.each([
  ['ShopInput', zShopInput],
  ['WorkRecordInput', zWorkRecordInput],
])('MAX_PHOTO_COUNT equals the maxItems of %s.photoUrls', (_name, schema) => {
  expect(z.toJSONSchema(schema).properties.photoUrls.maxItems).toBe(MAX_PHOTO_COUNT);
});
