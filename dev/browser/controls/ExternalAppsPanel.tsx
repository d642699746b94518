import { type ReactElement, useEffect, useState } from 'react';

import type { ExternalRequest, FakeExternalApps } from '../../fakes/externalApps';

export function ExternalAppsPanel({
  externalApps,
}: {
  externalApps: FakeExternalApps;
}): ReactElement {
  const [request, setRequest] = useState<ExternalRequest>();
  useEffect(() => {
    Object.assign(externalApps, { onRequest: setRequest });
  }, [externalApps]);

  return (
    <section>
      <h3>Share sheet, mail composer and maps</h3>
      {listLinks(request).map((url, index) => (
        <a key={url} href={url} target="_blank" rel="noreferrer" style={{ marginRight: 12 }}>
          Open item {index + 1}
        </a>
      ))}
      <pre>{request ? JSON.stringify(request, null, 2) : 'Nothing yet'}</pre>
    </section>
  );
}

function listLinks(request: ExternalRequest | undefined): string[] {
  return JSON.stringify(request ?? '').match(/(blob:)?https?:[^"\s\\]+/g) ?? [];
}
