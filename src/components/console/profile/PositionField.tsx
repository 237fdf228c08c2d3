import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '../../../contexts/AdaptersContext';
import { useLocale } from '../../../hooks/useLocale';
import { createThemedStyles, radii } from '../../../theme';
import type { Position } from '../../../utils/distance';
import { Button } from '../../Button';
import { Field } from '../../form/Field';
import { layout, Row } from '../../Layout';
import { Notice } from '../../Notice';

/** Five decimal places are about one metre. */
function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

interface PositionFieldProps {
  value: Position;
  onChange: (position: Position) => void;
  error?: string;
}

/** The shop's pin. The map takes touches only on request, so that it does not block the form's scrolling. */
export function PositionField({ value, onChange, error }: PositionFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { ShopMap, locationProvider, linkOpener } = useAdapters();
  // Set while the pin is being moved. A fixed centre keeps the map still between taps.
  const [editingCenter, setEditingCenter] = useState<Position>();
  const isEditing = editingCenter !== undefined;
  const center = editingCenter ?? value;
  const locationLookup = useMutation({
    mutationFn: () => locationProvider.getCurrentPosition(),
    onSuccess(position) {
      if (!position) return;
      setEditingCenter(undefined);
      onChange(position);
    },
  });

  function toggleEditing(): void {
    locationLookup.reset();
    setEditingCenter(isEditing ? undefined : value);
  }

  return (
    <>
      <Field
        label={t('console.position.label')}
        hint={isEditing ? t('console.position.tapHint') : formatPosition(value)}
        error={error}
      >
        <View style={[styles.map, isEditing && styles.editingMap]}>
          <ShopMap
            // A native map reads `center` only when it mounts.
            key={`${isEditing} ${formatPosition(center)}`}
            isInteractive={isEditing}
            center={center}
            pins={[{ ...value, id: 'shop', name: t('console.position.label') }]}
            onPressMap={onChange}
          />
        </View>
      </Field>
      <Row gap="sm" style={layout.wrap}>
        <Button
          isCompact
          variant="outline"
          icon="navigate"
          label={t('console.position.useLocation')}
          isLoading={locationLookup.isPending}
          onPress={() => locationLookup.mutate()}
          style={styles.button}
        />
        <Button
          isCompact
          variant={isEditing ? 'primary' : 'outline'}
          icon={isEditing ? 'checkmark' : 'location'}
          label={t(isEditing ? 'common.done' : 'console.position.movePin')}
          onPress={toggleEditing}
          style={styles.button}
        />
      </Row>
      {(locationLookup.data === null || locationLookup.isError) && (
        <Notice
          tone="warning"
          message={t('console.position.unavailable')}
          action={{ label: t('console.position.settings'), onPress: linkOpener.openSettings }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: {
    height: 150,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  editingMap: { height: 260, borderColor: colors.primary },
  button: { flexGrow: 1 },
}));
