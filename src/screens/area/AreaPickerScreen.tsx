import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AreaLookupOutcome } from '../../components/area/AreaLookupOutcome';
import { CityList } from '../../components/area/CityList';
import { PostalCodeField } from '../../components/area/PostalCodeField';
import { PrefectureList } from '../../components/area/PrefectureList';
import { WelcomeHeader } from '../../components/area/WelcomeHeader';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { NavigationHeader } from '../../components/NavigationHeader';
import { StatusBanner } from '../../components/StatusBanner';
import { StatusBarBackdrop } from '../../components/StatusBarBackdrop';
import { type AreaLookup, useAreaLookup } from '../../hooks/useAreas';
import { useLocale } from '../../hooks/useLocale';
import type { Area, Prefecture } from '../../services/generated';
import { updateSettings } from '../../stores/settingsStore';
import { spacing } from '../../theme';
import type { Position } from '../../utils/distance';
import type { Region } from '../../utils/regions';

/** Keeps the lookup's outcome, or the first matching cities, visible above the keyboard. */
const KEYBOARD_CLEARANCE = 160;

export function AreaPickerScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const lookup = useAreaLookup();
  const [region, setRegion] = useState<Region>('kanto');
  const [prefecture, setPrefecture] = useState<Prefecture>();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isFirstLaunch] = useState(!navigation.canGoBack());
  const pendingSource = lookup.isPending ? lookup.variables.source : undefined;

  function selectArea(area: Area, devicePosition: Position | null = null): void {
    updateSettings({ area, devicePosition });
    if (!isFirstLaunch) navigation.goBack();
  }

  function findArea(request: AreaLookup): void {
    lookup.mutate(request, {
      onSuccess({ areas: [area, ...otherAreas], devicePosition }) {
        if (area && otherAreas.length === 0) selectArea(area, devicePosition);
      },
    });
  }

  return (
    <Column fill>
      {!isFirstLaunch && <NavigationHeader title={t('area.changeTitle')} />}
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.lg)}
      >
        {isFirstLaunch && <WelcomeHeader />}
        <StatusBanner />
        <Column gap="lg" style={styles.content}>
          <Button
            icon="navigate"
            label={t('area.useLocation')}
            isLoading={pendingSource === 'location'}
            onPress={() => findArea({ source: 'location' })}
          />
          <PostalCodeField
            isLoading={pendingSource === 'postalCode'}
            onSubmit={(postalCode) => findArea({ source: 'postalCode', postalCode })}
          />
          <AreaLookupOutcome lookup={lookup} onRetry={findArea} onSelect={selectArea} />
          {prefecture ? (
            <CityList
              prefecture={prefecture}
              onSelect={selectArea}
              onBack={() => setPrefecture(undefined)}
            />
          ) : (
            <PrefectureList region={region} onChangeRegion={setRegion} onSelect={setPrefecture} />
          )}
        </Column>
      </KeyboardAwareScrollView>
      {isFirstLaunch && isScrolled && <StatusBarBackdrop />}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
});
