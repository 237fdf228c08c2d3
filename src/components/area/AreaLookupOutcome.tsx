import type { ReactNode } from 'react';

import type { AreaLookup, useAreaLookup } from '../../hooks/useAreas';
import { useLocale } from '../../hooks/useLocale';
import type { Area } from '../../services/generated';
import { Column } from '../Layout';
import { LoadFailure } from '../LoadFailure';
import { Notice } from '../Notice';
import { AreaRows } from './AreaRows';

interface AreaLookupOutcomeProps {
  lookup: ReturnType<typeof useAreaLookup>;
  onRetry: (request: AreaLookup) => void;
  onSelect: (area: Area) => void;
}

/** What follows a lookup that did not end in exactly one area. */
export function AreaLookupOutcome({
  lookup,
  onRetry,
  onSelect,
}: AreaLookupOutcomeProps): ReactNode {
  const { t } = useLocale();

  if (lookup.isError)
    return <LoadFailure isInline error={lookup.error} onRetry={() => onRetry(lookup.variables)} />;
  if (!lookup.isSuccess || lookup.data.areas.length === 1) return null;

  if (lookup.data.areas.length > 1) {
    return (
      <Column gap="sm">
        <Notice message={t('area.severalAreas')} />
        <AreaRows showsPrefecture areas={lookup.data.areas} onSelect={onSelect} />
      </Column>
    );
  }

  const locationCause = lookup.data.devicePosition ? 'locationTooFar' : 'locationUnavailable';
  const cause = lookup.variables.source === 'postalCode' ? 'unknownPostalCode' : locationCause;
  return <Notice tone="warning" title={t('area.chooseFromList')} message={t(`area.${cause}`)} />;
}
