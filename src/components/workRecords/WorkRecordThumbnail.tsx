import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { WorkRecord } from '../../services/generated';
import { getCategoryPurpose } from '../../utils/workTypes';
import { Photo } from '../Photo';
import { PURPOSE_APPEARANCE } from '../purposeAppearance';

interface WorkRecordThumbnailProps {
  record: WorkRecord;
  style: StyleProp<ViewStyle>;
}

/** Without a photo, it shows the icon of the record's purpose. */
export function WorkRecordThumbnail({ record, style }: WorkRecordThumbnailProps): ReactNode {
  const { icon } = PURPOSE_APPEARANCE[getCategoryPurpose(record.category)];

  return (
    <Photo url={record.thumbnailUrl} placeholderIcon={icon} placeholderSize={44} style={style} />
  );
}
