import { NetworkError } from '@visa-timeline/mobile/src/services/service-errors';

/** Holds each request and response until the test delivers it. An `index` wraps around. */
export class SimulatedNetwork {
  requests = [];
  responses = [];

  /** `handle` runs the request on the backend, once for each delivery. */
  send(handle) {
    return new Promise((resolve, reject) => this.requests.push({ handle, resolve, reject }));
  }

  async deliverRequest(index, { isRepeated = false } = {}) {
    const [request] = this.requests.splice(index % this.requests.length, 1);
    if (!request) return;
    if (isRepeated) this.requests.push(request);
    const deliver = await request.handle().then(
      (body) => () => request.resolve(body),
      (error) => () => request.reject(error),
    );
    this.responses.push({ deliver, reject: request.reject });
  }

  /** The sender gets `error`. With `isDelayed`, the request can still arrive afterwards. */
  failRequest(index, { isDelayed = false, error = new NetworkError() } = {}) {
    const [request] = this.requests.splice(index % this.requests.length, 1);
    request?.reject(error);
    if (request && isDelayed) this.requests.push(request);
  }

  deliverResponse(index) {
    this.responses.splice(index % this.responses.length, 1)[0]?.deliver();
  }

  loseResponse(index) {
    this.responses.splice(index % this.responses.length, 1)[0]?.reject(new NetworkError());
  }
}
