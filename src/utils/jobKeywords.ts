import { workTypes } from '../i18n/messages/workTypes';
import type { PartCategory, Purpose, RepairType } from '../services/generated';
import { foldForSearch } from './text';
import { ALL_PART_CATEGORIES, ALL_PURPOSES, ALL_REPAIR_TYPES, type JobFilter } from './workTypes';

/** What people type for a job, beside its label in either language. */
const SYNONYMS: Record<Exclude<Purpose | PartCategory | RepairType, 'other'>, string[]> = {
  parts_install: [
    'parts',
    'fitting',
    'install',
    '持込',
    '持ち込み',
    'もちこみ',
    '取付',
    '取り付け',
    'とりつけ',
    'パーツ',
  ],
  repair: ['maintenance', '整備', 'せいび', '修理', 'しゅうり', '点検', 'てんけん'],
  oil_change: ['oil', 'オイル', 'おいるこうかん', 'エンジンオイル'],
  inspection: ['shaken', 'vehicle inspection', 'しゃけん'],
  tires_wheels: [
    'tire',
    'tires',
    'tyre',
    'tyres',
    'wheel',
    'wheels',
    'タイヤ',
    'タイヤ交換',
    'ホイール',
    'スタッドレス',
  ],
  suspension: ['coilovers', 'shocks', '車高調', 'サス'],
  drive_system: ['clutch', 'クラッチ', 'lsd'],
  intake_exhaust: ['exhaust', 'intake', 'muffler', 'マフラー'],
  lights_blinkers: ['lights', 'headlight', 'blinkers', 'ライト', 'ヘッドライト', 'ウインカー'],
  exterior_aero: ['aero', 'spoiler', 'エアロ', 'スポイラー'],
  navigation_toll_tag: ['navigation', 'etc', 'dashcam', 'ナビ', 'カーナビ', 'ドラレコ'],
  repainting: ['paint', 'とそう'],
  scratch_dent: ['scratch', 'dent', 'キズ', '傷', 'へこみ', '凹み'],
  glass_coating: ['coating', 'コーティング'],
  undercarriage: ['brake', 'brakes', '足回り', 'あしまわり', 'ブレーキ'],
  drivetrain: ['transmission', 'ミッション', 'cvt'],
  intake_exhaust_repair: ['exhaust repair', 'マフラー修理'],
  engine: ['エンジン'],
  lights_blinkers_repair: ['light repair', 'ライト修理'],
  sheet_metal: ['bodywork', 'sheet metal', '板金', '鈑金', 'ばんきん'],
  electrical: ['battery', 'air conditioning', '電装', 'バッテリー', 'エアコン'],
};

const MIN_PREFIX_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 4;

function listKeywords(job: Purpose | PartCategory | RepairType): string[] {
  if (job === 'other') return [];
  const labels = Object.values(workTypes).map(
    ({ purposes, categories }) => ({ ...purposes, ...categories })[job],
  );
  return [...labels, ...SYNONYMS[job]].map(foldForSearch);
}

const JOBS: { filter: JobFilter; keywords: string[] }[] = [
  ...ALL_PURPOSES.map((purpose) => ({ filter: { purpose }, keywords: listKeywords(purpose) })),
  ...ALL_PART_CATEGORIES.map((partCategory) => ({
    filter: { purpose: 'parts_install' as const, partCategory },
    keywords: listKeywords(partCategory),
  })),
  ...ALL_REPAIR_TYPES.map((repairType) => ({
    filter: { purpose: 'repair' as const, repairType },
    keywords: listKeywords(repairType),
  })),
];

/** Returns the job that `text` names exactly. */
export function findJob(text: string): JobFilter | undefined {
  return JOBS.find(({ keywords }) => keywords.includes(foldForSearch(text)))?.filter;
}

/** Returns the jobs with a keyword that starts with `text`. */
export function suggestJobs(text: string): JobFilter[] {
  const prefix = foldForSearch(text);
  if (prefix.length < MIN_PREFIX_LENGTH) return [];
  return JOBS.filter(({ keywords }) => keywords.some((keyword) => keyword.startsWith(prefix)))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ filter }) => filter);
}
