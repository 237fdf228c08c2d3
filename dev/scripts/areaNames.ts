import { toRomaji } from 'wanakana';

// Japan Post prefixes a town or a village with its county or island.
const COUNTY_PREFIX = /^(.+?郡|三宅島|八丈島)(?=.+[町村]$)/;
const COUNTY_PREFIX_KANA = /^(.+?グン(?!マグン)|ミヤケジマ|ハチジョウジマ)/;
const WARD_NAME = /^(.+市)(.+区)$/;
// Chiba is the only city with wards whose name has two kana. シュ is one syllable.
const WARD_KANA = /^(チバシ|.{3,}?シ(?!ュ))(.+)$/;

export interface CityNames {
  city: string;
  cityEn: string;
  cityKana: string;
}

/** Hepburn romanisation without long vowels, as on road signs. */
function romanizeKana(kana: string): string {
  const romaji = toRomaji(kana)
    .replace(/ou(?!ra|chi|mi)|oo(?!ka$|mote)/g, 'o')
    .replace(/(?<=y|sh|ch|j)uu/g, 'u');
  return romaji.charAt(0).toUpperCase() + romaji.slice(1);
}

function romanizeMunicipality(kana: string): string {
  return kana.replace(
    /^(.+?)(シ|ク|マチ|チョウ|ムラ|ソン)$/,
    (_match, stem: string, suffix: string) =>
      `${romanizeKana(stem)}-${romanizeKana(suffix).toLowerCase()}`,
  );
}

/** Converts a name and its half-width kana from Japan Post's list to the names that the app shows. */
export function toCityNames(postalName: string, postalKana: string): CityNames {
  const city = postalName.replace(COUNTY_PREFIX, '');
  const fullKana = postalKana.normalize('NFKC');
  const cityKana = city === postalName ? fullKana : fullKana.replace(COUNTY_PREFIX_KANA, '');
  const kanaParts = WARD_NAME.test(city)
    ? cityKana.replace(WARD_KANA, '$2 $1').split(' ')
    : [cityKana];
  return { city, cityKana, cityEn: kanaParts.map(romanizeMunicipality).join(', ') };
}

/** Returns the city that contains a ward, or `city` itself when it is not a ward. */
export function getParentCity(city: string): string {
  return city.replace(WARD_NAME, '$1');
}
