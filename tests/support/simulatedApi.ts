import { buildLoad } from './buildLoad';

export const SIMULATED_USER = { id: buildLoad().driverId, role: 'admin', hasDriverRole: true };
export const SLOW_RESPONSE_MS = 5000;

export function createResponse(status, body) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return { status, ok: status < 300, headers: new Map(), text: async () => text };
}

export function createErrorResponse(status, code) {
  return createResponse(status, { error: { code, message: code } });
}

export function waitForever() {
  return new Promise(() => {});
}

function failRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

/** What can happen to a request. `commit` runs it on the server and returns the response. */
export const FAULTS = {
  none: (commit) => commit(),
  offline: failRequest,
  timeout: waitForever,
  serverError: () => createErrorResponse(500, 'internal_error'),
  rateLimited: () => createErrorResponse(429, 'rate_limited'),
  requestTimeout: () => createErrorResponse(408, 'request_timeout'),
  unauthenticated: () => createErrorResponse(401, 'unauthenticated'),
  wifiPortal: () => createResponse(200, '<html>Accept the terms</html>'),
  proxyNotFound: () => createResponse(404, '<html>Not Found</html>'),
  lostResponse(commit) {
    commit();
    return failRequest();
  },
  timeoutAfterCommit(commit) {
    commit();
    return waitForever();
  },
  slowResponse(commit) {
    const response = commit();
    return new Promise((resolve) => setTimeout(() => resolve(response), SLOW_RESPONSE_MS));
  },
};

/** An in-memory model of the API's idempotency rules, for tests that need fake timers or many runs. */
export class SimulatedApi {
  loads = ['load-a', 'load-b'].map((id) => buildLoad({ id, referenceNumbers: [id] }));
  /** `{ loadId, marker }` for each edit, position and upload that took effect, in order. */
  effects = [];
  /** `METHOD /path` of each request that the phone attempted. */
  requests = [];
  chooseFault: (route: string) => unknown = () => FAULTS.none;
  private responseByKey = new Map();

  fetch = async (url, { method, headers, body }) => {
    const route = `${method} ${url.replace('https://api.test', '')}`;
    const idempotencyKey = headers.get?.('Idempotency-Key');
    this.requests.push(route);
    return this.chooseFault(route)(() => {
      const response = this.responseByKey.get(idempotencyKey) ?? this.handleRequest(route, body);
      if (idempotencyKey) this.responseByKey.set(idempotencyKey, response);
      return response;
    });
  };

  listMarkers(loadId) {
    return this.effects.filter((effect) => effect.loadId === loadId).map(({ marker }) => marker);
  }

  private handleRequest(route, body) {
    const [method, resource, id] = route.split(/ ?\//);
    switch (`${method} ${resource}`) {
      case 'GET auth':
        return createResponse(200, { user: SIMULATED_USER, company: {} });
      case 'GET my-loads':
        return createResponse(200, { loads: this.loads });
      case 'GET loads':
        return this.findLoad(id)
          ? createResponse(200, this.findLoad(id))
          : createErrorResponse(404, 'not_found');
      case 'PATCH loads':
        return this.editLoad(id, JSON.parse(body));
      case 'POST positions':
        return this.storePositions(JSON.parse(body).positions);
      case 'POST documents':
        return this.registerDocument(JSON.parse(body));
      case 'PUT documents':
        return this.storeContent(id, body);
      default:
        return createErrorResponse(404, 'not_found');
    }
  }

  private editLoad(loadId, { brokerName }) {
    this.findLoad(loadId).brokerName = brokerName;
    this.recordEffect(loadId, brokerName);
    return createResponse(200, this.findLoad(loadId));
  }

  private storePositions(positions) {
    for (const { loadId, recordedAt } of positions) {
      if (!this.listMarkers(loadId).includes(recordedAt)) this.recordEffect(loadId, recordedAt);
    }
    return createResponse(200, { loads: [{ id: positions[0].loadId, shouldTrack: true }] });
  }

  private registerDocument(input) {
    if (!this.findDocument(input.id)) {
      const load = this.findLoad(input.loadId);
      load.documents.push({ ...input, uploaded: false });
      load.version += 1;
    }
    const uploadUrl = `https://public.test/documents/${input.id}/content`;
    return createResponse(201, { document: this.findDocument(input.id), uploadUrl });
  }

  private storeContent(documentId, content) {
    const document = this.findDocument(documentId);
    document.uploaded = true;
    // A repeated upload counts as an effect, so that a test sees the wasted transfer.
    this.recordEffect(document.loadId, content);
    return createResponse(200, document);
  }

  private recordEffect(loadId, marker) {
    this.findLoad(loadId).version += 1;
    this.effects.push({ loadId, marker });
  }

  private findLoad(loadId) {
    return this.loads.find(({ id }) => id === loadId);
  }

  private findDocument(documentId) {
    return this.loads.flatMap((load) => load.documents).find(({ id }) => id === documentId);
  }
}
