import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useCreateReport } from '../../hooks/useReports';
import { getSubmitErrorMessage } from '../../services/apiError';
import type { ReportInput, ReportReason } from '../../services/generated';
import { zReportReason } from '../../services/generated/zod.gen';
import { useUser } from '../../stores/sessionStore';
import { showSuccessToast } from '../../utils/toast';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { RadioRow } from '../RadioRow';
import { Sheet } from '../Sheet';

interface ReportSheetProps extends Pick<ReportInput, 'targetType' | 'targetId'> {
  onClose: () => void;
}

/** Reports a review or an ad to the operator. A guest is offered sign-in. */
export function ReportSheet({ targetType, targetId, onClose }: ReportSheetProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const user = useUser();
  const isOnline = useIsOnline();
  const report = useCreateReport();
  const [reason, setReason] = useState<ReportReason>();
  const title = t(`reviews.report.titles.${targetType}`);

  function finishReport(): void {
    onClose();
    showSuccessToast(t('reviews.report.sent'));
  }

  function sendReport(): void {
    if (reason) report.mutate({ targetType, targetId, reason }, { onSuccess: finishReport });
  }

  if (!user) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={<Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />}
      >
        <AppText color="textMuted">{t('reviews.report.signInMessage')}</AppText>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {report.isError && <Notice tone="danger" message={getSubmitErrorMessage(report.error)} />}
          <Button
            label={t('reviews.report.send')}
            isLoading={report.isPending}
            isDisabled={!reason || !isOnline}
            onPress={sendReport}
          />
        </>
      }
    >
      <AppText color="textMuted">{t('reviews.report.message')}</AppText>
      <Column gap="sm" role="radiogroup">
        {zReportReason.options.map((option) => (
          <RadioRow
            key={option}
            label={t(`reviews.report.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
