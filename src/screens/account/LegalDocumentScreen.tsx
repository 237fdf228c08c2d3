import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TextButton } from '../../components/TextButton';
import { useLinks } from '../../hooks/useLinks';
import { useLocale } from '../../hooks/useLocale';
import type { StackScreenProps } from '../../navigation/types';

interface LegalSectionProps {
  heading: string;
  body: string;
  link?: { label: string; url: string };
}

export function LegalDocumentScreen({ route }: StackScreenProps<'LegalDocument'>): ReactNode {
  const { t } = useLocale();
  const { title, intro, sections } = t(`legal.${route.params.document}`, { returnObjects: true });

  return (
    <Screen header={<NavigationHeader title={title} />}>
      <ScrollContent>
        <AppText color="textMuted">{intro}</AppText>
        {Object.values<LegalSectionProps>(sections).map((section) => (
          <LegalSection key={section.heading} {...section} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

function LegalSection({ heading, body, link }: LegalSectionProps): ReactNode {
  const { openWebPage } = useLinks();

  return (
    <Card>
      <Column gap="xs">
        <AppText role="heading" variant="cardTitle">
          {heading}
        </AppText>
        <AppText selectable>{body}</AppText>
        {link && (
          <Row>
            <TextButton
              icon="open-outline"
              label={link.label}
              onPress={() => openWebPage(link.url)}
            />
          </Row>
        )}
      </Column>
    </Card>
  );
}
