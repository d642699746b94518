import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/core/IconButton';
import { FleetMap } from '@/components/map/FleetMap';
import { TruckList } from '@/components/map/TruckList';
import { TabScreen } from '@/components/navigation/TabScreen';
import { useServices } from '@/hooks/useAppRuntime';
import { useMapLoads } from '@/hooks/useMapLoads';

export default function MapRoute(): ReactElement {
  const hasMap = useServices().MapView !== null;
  const [showsMap, setShowsMap] = useState(hasMap);
  const query = useMapLoads();
  return (
    <TabScreen
      title="Map"
      actions={
        hasMap && (
          <IconButton
            icon={showsMap ? 'format-list-bulleted' : 'map'}
            label={showsMap ? 'Show list' : 'Show map'}
            onPress={() => setShowsMap(!showsMap)}
          />
        )
      }
    >
      {showsMap && query.data ? <FleetMap loads={query.data} /> : <TruckList query={query} />}
    </TabScreen>
  );
}
