import type { ReactElement } from 'react';

import { LoadFormScreen } from '@/components/loadForm/LoadFormScreen';
import { AdminOnly } from '@/components/navigation/AdminOnly';
import { useLoadForm, useNewLoadEditor } from '@/hooks/useLoadForm';

export default function NewLoadRoute(): ReactElement {
  const editor = useNewLoadEditor(useLoadForm());
  return (
    <AdminOnly>
      <LoadFormScreen title="New load" editor={editor} />
    </AdminOnly>
  );
}
