/** A request that is turned down, with a stable code and a sentence for a person. */
export class Refusal extends Error {
  constructor(status, error, reason, details = {}) {
    super(reason);
    this.status = status;
    this.body = { error, reason, ...details };
  }
}

export const invalid = (reason) => new Refusal(400, "invalid_request", reason);
