import type { ReactElement } from 'react';

import { QueryPlaceholder } from '@/components/core/QueryPlaceholder';
import { ScrollContent } from '@/components/core/ScrollContent';
import { TabScreen } from '@/components/navigation/TabScreen';
import { TeamSections } from '@/components/team/TeamSections';
import { useTeam } from '@/hooks/useTeam';

export default function DriversRoute(): ReactElement {
  const team = useTeam();
  return (
    <TabScreen title="Drivers">
      <ScrollContent onRefresh={team.refetch}>
        {team.data ? <TeamSections team={team.data} /> : <QueryPlaceholder query={team} />}
      </ScrollContent>
    </TabScreen>
  );
}
