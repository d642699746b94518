import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { useServices } from '@/hooks/useAppRuntime';
import type { LocalFile } from '@/services/picker';
import { chooseOption } from '@/store/dialogStore';

/** Sits in the header, so that the document stays in reach after its thumbnails scroll away. */
export function ViewDocumentButton({ files }: { files: LocalFile[] }): ReactElement {
  const { sharing } = useServices();

  async function viewDocument(): Promise<void> {
    const options = files.map((value, index) => ({
      value,
      label: `Page ${index + 1}`,
      icon: 'description' as const,
    }));
    const file =
      files.length > 1 ? await chooseOption({ title: 'View a page', options }) : files[0];
    if (file) await sharing.previewFile(file.uri, file.mime);
  }

  return (
    <Button
      isCompact
      variant="secondary"
      icon="description"
      label="View"
      accessibilityLabel="View document"
      onPress={viewDocument}
    />
  );
}
