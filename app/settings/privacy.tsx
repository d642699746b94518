import { PRIVACY_POLICY_SECTIONS } from '@dockmile/domain/privacyPolicy';
import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { Text } from '@/components/core/Text';
import { useServices } from '@/hooks/useAppRuntime';
import { showErrorToast } from '@/lib/errorMessages';

export default function PrivacyRoute(): ReactElement {
  const { apiUrl, system } = useServices();
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      {PRIVACY_POLICY_SECTIONS.map(({ title, paragraphs }) => (
        <Card key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="small" color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <ListSection>
        <ListRow
          icon="open-in-new"
          label="Privacy contact"
          description="Opens this policy on the web"
          onPress={() => system.openUrl(`${apiUrl}/privacy#contact`).catch(showErrorToast)}
        />
      </ListSection>
    </Screen>
  );
}
