import { getSegmentChanges } from './searchSegments';

const tireJob = { purpose: 'parts_install', partCategory: 'tires_wheels' };

function switchSegment(search, segment) {
  return getSegmentChanges({ segment: 'shops', shopJob: {}, ...search }, segment);
}

test('a search without a job changes only the segment', () => {
  expect(switchSegment({ couponPurpose: 'repair' }, 'coupons')).toEqual({ segment: 'coupons' });
});

test('coupons take the purpose of the shop search', () => {
  expect(switchSegment({ shopJob: tireJob }, 'coupons').couponPurpose).toBe('parts_install');
});

test.each([
  [tireJob, 'engine', 'tires_wheels'],
  [{ purpose: 'inspection' }, 'engine', 'inspection'],
  [{ purpose: 'repair' }, 'engine', 'engine'],
  [{ purpose: 'repair' }, 'oil_change', undefined],
])(
  'after the shop job %j, the work record category %s becomes %s',
  (shopJob, workRecordCategory, expected) => {
    expect(switchSegment({ shopJob, workRecordCategory }, 'workRecords').workRecordCategory).toBe(
      expected,
    );
  },
);

test('shops take the category of the work record search', () => {
  const search = { segment: 'workRecords', workRecordCategory: 'tires_wheels' };

  expect(switchSegment(search, 'shops').shopJob).toEqual(tireJob);
});

test('shops keep their category after a coupon search for the same purpose', () => {
  const search = { segment: 'coupons', couponPurpose: 'parts_install', shopJob: tireJob };

  expect(switchSegment(search, 'shops').shopJob).toEqual(tireJob);
});
