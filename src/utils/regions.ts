/** The first and last JIS prefecture code of each region. */
const PREFECTURE_CODE_RANGES = {
  hokkaido: [1, 1],
  tohoku: [2, 7],
  kanto: [8, 14],
  chubu: [15, 23],
  kinki: [24, 30],
  chugoku: [31, 35],
  shikoku: [36, 39],
  kyushu: [40, 47],
} as const;

export type Region = keyof typeof PREFECTURE_CODE_RANGES;

export const REGIONS = Object.keys(PREFECTURE_CODE_RANGES) as Region[];

export function isInRegion(prefectureCode: string, region: Region): boolean {
  const [firstCode, lastCode] = PREFECTURE_CODE_RANGES[region];
  return Number(prefectureCode) >= firstCode && Number(prefectureCode) <= lastCode;
}
