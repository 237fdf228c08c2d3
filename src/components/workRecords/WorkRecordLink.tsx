import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, memo, type ReactNode } from 'react';

import { WorkRecordCard } from './WorkRecordCard';

type WorkRecordLinkProps = Omit<ComponentProps<typeof WorkRecordCard>, 'onPress'>;

/** A card that opens the record's detail. */
export const WorkRecordLink = memo(function WorkRecordLink(props: WorkRecordLinkProps): ReactNode {
  const navigation = useNavigation();

  return (
    <WorkRecordCard
      {...props}
      onPress={() => navigation.navigate('WorkRecordDetail', { workRecordId: props.record.id })}
    />
  );
});
