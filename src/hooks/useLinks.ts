import { useAdapters } from '../contexts/AdaptersContext';
import { normalizeDigits } from '../utils/text';
import { showErrorToast } from '../utils/toast';
import { useLocale } from './useLocale';

interface Links {
  dialPhone(phone: string): void;
  /** Ignores a URL that is not https. */
  openWebPage(url: string): void;
}

export function useLinks(): Links {
  const { linkOpener } = useAdapters();
  const { t } = useLocale();

  return {
    dialPhone(phone) {
      linkOpener
        .openUrl(`tel:${normalizeDigits(phone)}`)
        .catch(() => showErrorToast(t('common.dialFailed', { phone })));
    },
    openWebPage(url) {
      if (!url.startsWith('https://')) return;
      linkOpener.openUrl(url).catch(() => showErrorToast(t('common.linkFailed')));
    },
  };
}
