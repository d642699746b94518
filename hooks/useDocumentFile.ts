import { useMutation, useQuery } from '@tanstack/react-query';

import {
  type DocumentReference,
  fetchDocumentUri,
  findDocumentUri,
} from '@/lib/documents/documentFiles';
import { showErrorToast } from '@/lib/errorMessages';

import { useServices } from './useAppRuntime';
import { useMember } from './useSession';

interface DocumentFile {
  /** Null until the file is on this phone. */
  uri: string | null;
  isOpening: boolean;
  /** Opens the system's viewer. Absent while neither this phone nor the server has the file. */
  openFile?: () => void;
}

/** Downloads an uploaded image at once, for its thumbnail, and a PDF only when it is opened. */
export function useDocumentFile(document: DocumentReference, isUploaded: boolean): DocumentFile {
  const { files, sharing } = useServices();
  const { api, loadCache, queryClient } = useMember();
  const dependencies = { api, files, loadCache };
  const uri = findDocumentUri(dependencies, document);
  const downloadQuery = {
    queryKey: ['documentFile', document.id],
    queryFn: () => fetchDocumentUri(dependencies, document),
  };
  useQuery({
    ...downloadQuery,
    enabled: uri === null && isUploaded && document.mime !== 'application/pdf',
    notifyOnChangeProps: ['dataUpdatedAt'],
  });
  const { mutate: openFile, isPending } = useMutation({
    mutationFn: async () =>
      sharing.previewFile(await queryClient.fetchQuery(downloadQuery), document.mime),
    onError: showErrorToast,
  });
  return { uri, isOpening: isPending, openFile: uri || isUploaded ? () => openFile() : undefined };
}
