import { openDock } from "./dock.js";
import { createRetrier } from "./retrier.js";
import { userPrefix } from "./storage/documents.js";
import { eraseUser, findUnsent } from "./storage/users.js";
import { createTurns } from "./turns.js";
import { createCell } from "./view.js";

const SIGNED_OUT = { userId: null, token: null, ended: [] };

const profileKey = (userId) => `${userPrefix(userId)}user`;

/**
 * Who is signed in on this phone. Each session gets its own backend and its own dock, so a request
 * can't leave with another user's token.
 */
export function createPhone({ storage, tokenStore, connect, newId, clock }) {
  const inTurn = createTurns();
  const anonymous = connect(null);
  // One value, so that no crash can pair a token with the wrong user. `ended` holds the tokens of
  // sessions that were signed out of before the server could be told.
  let tokens = SIGNED_OUT;
  const state = createCell({ phase: "starting" });

  async function saveTokens(next) {
    await tokenStore.write(JSON.stringify(next));
    tokens = next;
  }

  const withSessionEnded = () => ({
    ...SIGNED_OUT,
    ended: [...tokens.ended, tokens.token].filter(Boolean),
  });

  const farewells = createRetrier({
    clock,
    async task() {
      for (const token of tokens.ended) {
        await connect(token)
          .signOut()
          .catch((error) => {
            if (error.status !== 401) throw error;
          });
        await inTurn(() =>
          saveTokens({ ...tokens, ended: tokens.ended.filter((each) => each !== token) }),
        );
      }
    },
  });

  async function showSignIn(expiredEmail = null) {
    state.set({
      phase: "signedOut",
      expiredEmail,
      unsent: await findUnsent(storage).catch(() => []),
    });
  }

  async function enter(user, token) {
    const onExpired = () =>
      inTurn(async () => {
        if (state.get().dock !== dock) return;
        await dock.stop();
        // If this can't be saved, the next start finds the token refused again.
        await saveTokens({ ...SIGNED_OUT, ended: tokens.ended }).catch(() => {});
        await showSignIn(user.email);
      });
    const dock = await openDock({
      user,
      storage,
      backend: connect(token),
      newId,
      clock,
      onExpired,
    });
    state.set({ phase: "signedIn", dock });
  }

  async function resume() {
    if (state.get().phase === "signedIn") return;
    // Android's secure store can fail for good after a restore. Signing in again finds the records.
    tokens =
      (await tokenStore
        .read()
        .then(JSON.parse)
        .catch(() => null)) ?? SIGNED_OUT;
    try {
      const profile = tokens.token && (await storage.getItem(profileKey(tokens.userId)));
      if (profile) {
        await enter(JSON.parse(profile), tokens.token);
      } else {
        // On iOS a token outlives an uninstall.
        if (tokens.token) await saveTokens(withSessionEnded());
        await showSignIn();
      }
      farewells.now();
    } catch {
      state.set({ phase: "failed" });
    }
  }

  /** Gives the challenge if the answer asks for a second factor, and otherwise signs in. */
  async function accept(answer) {
    if (answer.mfaRequired) return answer;
    const { user, token } = answer;
    await inTurn(async () => {
      await state.get().dock?.stop();
      tokens = { ...withSessionEnded(), userId: user.id, token };
      // A full phone must still let its user in, to send what is waiting and make room.
      await storage.setItem(profileKey(user.id), JSON.stringify(user)).catch(() => {});
      await saveTokens(tokens).catch(() => {});
      await enter(user, token);
    });
    farewells.now();
    return null;
  }

  async function signOut() {
    const { dock } = state.get();
    if (!dock) return;
    await saveTokens(withSessionEnded());
    await dock.stop();
    await showSignIn();
    farewells.now();
    if (!dock.hasUnsettled()) await eraseUser(storage, dock.user.id).catch(() => {});
  }

  return {
    state,
    start: () => inTurn(resume),
    signIn: async (email, password) => accept(await anonymous.signIn(email, password)),
    submitCode: async (challengeToken, code) =>
      accept(await anonymous.submitCode(challengeToken, code)),
    requestReset: anonymous.requestReset,
    signOut: () => inTurn(signOut),

    /** The signal may have returned, or the app has come forward. */
    wake: () => Promise.all([state.get().dock?.sync(), farewells.now()]),

    stop() {
      farewells.stop();
      return inTurn(() => state.get().dock?.stop());
    },
  };
}
