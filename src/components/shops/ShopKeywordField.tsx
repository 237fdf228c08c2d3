import {
  type NavigationProp,
  type RouteProp,
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { type ReactNode, type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { TabParamList } from '../../navigation/types';
import { type SearchState, updateSearch, useSearchStore } from '../../stores/searchStore';
import { findJob, suggestJobs } from '../../utils/jobKeywords';
import type { JobFilter } from '../../utils/workTypes';
import { SearchField } from '../form/SearchField';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { PURPOSE_APPEARANCE } from '../purposeAppearance';
import { AreaButton } from '../search/AreaButton';
import { formatJobFilter } from './formatJobFilter';

const DEBOUNCE_MS = 300;
const MAX_KEYWORD_LENGTH = 100;

/** Holds typed text locally until a pause, so that a keystroke renders only this field. */
export function ShopKeywordField(): ReactNode {
  const { t } = useLocale();
  const inputRef = useFocusOnRequest();
  const keyword = useSearchStore((state) => state.shopKeyword);
  const [draft, setDraft] = useState<string>();
  const text = draft ?? keyword;
  const suggestions = suggestJobs(draft ?? '');
  const hasSuggestions = suggestions.length > 0;

  function applySearch(changes: Partial<SearchState>): void {
    updateSearch(changes);
    setDraft(undefined);
  }

  function submitSearch(job: JobFilter | undefined): void {
    Keyboard.dismiss();
    applySearch(job ? { shopKeyword: '', shopJob: job } : { shopKeyword: text });
  }

  useEffect(() => {
    if (draft === undefined || hasSuggestions) return;
    const timer = setTimeout(() => applySearch({ shopKeyword: draft }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draft, hasSuggestions]);

  // Another screen can start a new search, which an unsubmitted draft would cover.
  useFocusEffect(useCallback(() => () => setDraft(undefined), []));

  return (
    <Column>
      <SearchField
        ref={inputRef}
        value={text}
        placeholder={t('shops.searchPlaceholder')}
        maxLength={MAX_KEYWORD_LENGTH}
        accessory={<AreaButton />}
        onChangeText={setDraft}
        onSubmitEditing={() => submitSearch(findJob(text))}
      />
      {suggestions.map((job) => (
        <ListRow
          key={formatJobFilter(job, t)}
          title={formatJobFilter(job, t)}
          {...(job.purpose && PURPOSE_APPEARANCE[job.purpose])}
          onPress={() => submitSearch(job)}
        />
      ))}
      {hasSuggestions && (
        <ListRow
          icon="search"
          tone="neutral"
          title={t('shops.searchByName', { keyword: text })}
          onPress={() => submitSearch(undefined)}
        />
      )}
    </Column>
  );
}

/** Focuses the input when Home's search bar opens this tab. */
function useFocusOnRequest(): RefObject<TextInput | null> {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Search'>>();
  const shouldFocus = useRoute<RouteProp<TabParamList, 'Search'>>().params?.shouldFocusKeyword;
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!shouldFocus) return;
    inputRef.current?.focus();
    navigation.setParams({ shouldFocusKeyword: undefined });
  }, [shouldFocus, navigation]);

  return inputRef;
}
