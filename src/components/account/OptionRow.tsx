import { type ReactNode, useState } from 'react';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { OptionSheet } from '../OptionSheet';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A settings row whose value is chosen in a sheet. */
export function OptionRow<Value extends string>({
  icon,
  ...sheetProps
}: OptionRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        value={sheetProps.getLabel(sheetProps.selectedValue)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
