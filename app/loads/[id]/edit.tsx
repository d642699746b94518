import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { LoadFormScreen } from '@/components/loadForm/LoadFormScreen';
import { RouteLoad } from '@/components/loads/RouteLoad';
import { AdminOnly } from '@/components/navigation/AdminOnly';
import { useExistingLoadEditor } from '@/hooks/useLoadForm';

export default function EditLoadRoute(): ReactElement {
  return (
    <AdminOnly>
      <RouteLoad>{(load) => <EditLoadScreen key={load.id} load={load} />}</RouteLoad>
    </AdminOnly>
  );
}

function EditLoadScreen({ load }: { load: Load }): ReactElement {
  const editor = useExistingLoadEditor(load);
  return <LoadFormScreen title="Edit load" editor={editor} savedLoad={load} />;
}
