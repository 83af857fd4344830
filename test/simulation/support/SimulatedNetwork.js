import axios from 'axios';
import {
  buildErrorResponse,
  buildPortalResponse,
} from '../../support/faultyResponses';

const INJECTED_RESPONSES = {
  captivePortal: buildPortalResponse(),
  internalError: buildErrorResponse(500),
  unavailable: buildErrorResponse(503),
};

/** One phone's link to `server`, as an axios adapter. */
export class SimulatedNetwork {
  isConnected = true;
  /** Returns a key of INJECTED_RESPONSES, 'lostRequest', 'lostResponse' or 'none'. */
  drawFault = () => 'none';
  /** The bodies of the server's 200 responses by idempotency key, in order of first acceptance. */
  acceptedWrites = new Map();
  pendingRequests = [];

  constructor(server) {
    this.server = server;
  }

  async sendRequest(config) {
    const fault = this.isConnected ? this.drawFault() : 'lostRequest';
    if (fault in INJECTED_RESPONSES) {
      return { ...INJECTED_RESPONSES[fault] };
    }
    if (fault === 'lostRequest') {
      throw new Error('The request was lost');
    }
    const pendingRequest = this.forwardRequest(config);
    this.pendingRequests.push(pendingRequest);
    const response = await pendingRequest;
    if (fault === 'lostResponse') {
      throw new Error('The response was lost');
    }
    return response;
  }

  async forwardRequest(config) {
    const { pathname, search } = new URL(axios.getUri(config));
    const headers = axios.AxiosHeaders.from(config.headers);
    const response = await fetch(this.server.url + pathname + search, {
      method: config.method.toUpperCase(),
      headers: headers.toJSON(),
      body: config.data,
    });
    const data = await response.text();

    const key = headers.get('Idempotency-Key');
    if (key && response.ok) {
      const earlierBodies = this.acceptedWrites.get(key) ?? [];
      this.acceptedWrites.set(key, [...earlierBodies, JSON.parse(data)]);
    }
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      data,
    };
  }

  /** Waits for every request, including those of an app that was killed. */
  async waitUntilIdle() {
    await Promise.all(this.pendingRequests.splice(0));
  }
}
