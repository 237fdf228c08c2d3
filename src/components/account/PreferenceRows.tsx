import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useUser } from '../../stores/sessionStore';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { OptionRow } from './OptionRow';

export function PreferenceRows(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const user = useUser();
  const area = useSearchArea();
  const settings = useSettingsStore();

  return (
    <ListGroup>
      <ListRow
        icon="location-outline"
        title={t('account.defaultArea')}
        value={area.shortName}
        onPress={() => navigation.navigate('AreaPicker')}
      />
      {user && (
        <ListRow
          icon="notifications-outline"
          title={t('notifications.settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      )}
      <OptionRow
        icon="language-outline"
        title={t('account.language')}
        values={['system', 'ja', 'en']}
        selectedValue={settings.language}
        getLabel={(language) => t(`account.languages.${language}`)}
        onSelect={(language) => updateSettings({ language })}
      />
      <OptionRow
        icon="contrast-outline"
        title={t('account.appearance')}
        values={['system', 'light', 'dark']}
        selectedValue={settings.appearance}
        getLabel={(appearance) => t(`account.appearances.${appearance}`)}
        onSelect={(appearance) => updateSettings({ appearance })}
      />
      {user && (
        <ListRow
          icon="eye-off-outline"
          title={t('account.hiddenReviewers')}
          onPress={() => navigation.navigate('HiddenAuthors')}
        />
      )}
    </ListGroup>
  );
}
