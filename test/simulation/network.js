import { settled } from "../support/fakeClock.js";

const FOREIGN_ANSWERS = [
  { status: 200, data: "<html>Welcome to the dock's Wi-Fi</html>" },
  { status: 200, data: '{"ok":true,"pages":{},"feeds":[]}' },
  { status: 401, data: '{"error":"unauthorized","reason":"Proxy sign-in required"}' },
  { status: 403, data: '{"error":"forbidden","reason":"Blocked by the gateway"}' },
  { status: 413, data: "Request Entity Too Large" },
  { status: 502, data: "Bad Gateway" },
];

/**
 * What lies between the phones and the real server. Nothing moves until a step says so, so the seed
 * decides which requests and answers are lost, delayed, repeated or overtaken.
 */
export function createNetwork(random, serverOf) {
  const requests = [];
  const answers = [];
  const take = (list) => list.splice(random.below(list.length), 1)[0];

  async function reachServer(request) {
    const { method, url, headers, data } = request.config;
    const response = await serverOf().inject({
      method,
      url,
      headers: headers.toJSON(),
      payload: data && Buffer.from(data),
    });
    if (response.statusCode >= 500) throw new Error(`${method} ${url} answered ${response.body}`);
    return () =>
      request.resolve({
        status: response.statusCode,
        headers: response.headers,
        data: response.body,
      });
  }

  const fail = (request) => request.reject({ code: random.pick(["ERR_NETWORK", "ECONNABORTED"]) });
  const deliver = async (request) => (await reachServer(request))();

  const FATES = {
    deliver,
    lose: fail,
    loseAnswer: (request) => reachServer(request).then(() => fail(request)),
    delayAnswer: async (request) => answers.push(await reachServer(request)),
    intercept: (request) => request.resolve({ headers: {}, ...random.pick(FOREIGN_ANSWERS) }),
    // The phone gives up or is answered, while a copy is still on its way.
    arriveLate: (request) => (fail(request), strays.push(request)),
    repeat: (request) => (strays.push(request), deliver(request)),
  };
  const strays = [];
  const WEIGHTS = {
    deliver: 14,
    lose: 1,
    loseAnswer: 2,
    delayAnswer: 2,
    intercept: 1,
    arriveLate: 2,
    repeat: 1,
  };

  return {
    adapterFor: (link) => (config) =>
      new Promise((resolve, reject) => {
        const request = { config, resolve, reject, link };
        if (link.isDown()) fail(request);
        else requests.push(request);
      }),

    async step() {
      if (answers.length > 0 && random.chance(0.2)) take(answers)();
      else if (strays.length > 0 && random.chance(0.05)) await deliver(take(strays));
      else if (requests.length > 0) await FATES[random.weighted(WEIGHTS)](take(requests));
      await settled();
    },

    /** All waiting requests at once, so that the database's own locks decide their order. */
    async race() {
      for (const answer of await Promise.all(requests.splice(0).map(reachServer))) answer();
    },

    dropAll: () => requests.splice(0).forEach(fail),

    /** Carries one link's requests, or everyone's, without a fault until there are none. */
    async drain(link) {
      if (!link) answers.splice(0).forEach((answer) => answer());
      for (let carried = 0; carried < 1000; carried += 1) {
        await settled();
        const at = requests.findIndex((request) => !link || request.link === link);
        if (at < 0) return;
        await deliver(...requests.splice(at, 1));
      }
      throw new Error("The phones never fall silent");
    },

    async landStrays() {
      while (strays.length > 0) await deliver(take(strays));
    },
  };
}
