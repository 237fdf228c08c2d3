import { findJob, suggestJobs } from './jobKeywords';

test.each(['inspection', ' ＩＮＳＰＥＣＴＩＯＮ ', '車検', 'しゃけん', 'ｼｬｹﾝ'])(
  '"%s" names the inspection purpose',
  (text) => {
    expect(findJob(text)).toEqual({ purpose: 'inspection' });
  },
);

test('a category word also selects its purpose', () => {
  expect(findJob('tires')).toEqual({ purpose: 'parts_install', partCategory: 'tires_wheels' });
});

test('a shop name that contains a job word names no job', () => {
  expect(findJob('Oil Express')).toBeUndefined();
});

test('the start of a word suggests its job', () => {
  expect(suggestJobs('insp')).toEqual([{ purpose: 'inspection' }]);
});
