import { useSettingsStore } from '../stores/settingsStore';
import { calculateDistanceKm, formatDistanceKm, type Position } from '../utils/distance';
import { useLocale } from './useLocale';

interface SearchArea {
  /** Where distances are measured from: the device position, or else the area's centre. */
  origin: Position;
  /** For example "Chiyoda-ku". */
  shortName: string;
  /** For example "Chiyoda-ku, Tokyo" or "Near Chiyoda-ku". */
  fullName: string;
  formatDistanceTo(position: Position): string;
}

/** Returns the user's area. Every screen except the area picker has one. */
export function useSearchArea(): SearchArea {
  const { t, language } = useLocale();
  const area = useSettingsStore((state) => state.area);
  const devicePosition = useSettingsStore((state) => state.devicePosition);
  if (!area) throw new Error('useSearchArea was called before an area was selected.');

  const origin = devicePosition ?? { lat: area.lat, lng: area.lng };
  const city = language === 'ja' ? area.city : area.cityEn;
  const prefecture = language === 'ja' ? area.prefecture : area.prefectureEn;
  return {
    origin,
    shortName: city,
    fullName: devicePosition ? t('area.near', { city }) : t('area.fullName', { city, prefecture }),
    formatDistanceTo: (position) => formatDistanceKm(calculateDistanceKm(origin, position)),
  };
}
