import { once } from "node:events";
import { Server } from "socket.io";
import { findSessions } from "../accounts/sessions.js";
import { keepRunning } from "../keepRunning.js";
import { CHANNEL } from "./announcer.js";

/** Says "look now" to a company's phones. The message names bookings and carries no data. */
export function serveSockets(app, services) {
  const io = new Server(app.server, {
    // Without long polling, a load balancer needs no sticky sessions.
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: 4096,
  });

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    findSessions(services, [typeof token === "string" ? token : ""]).then(
      ([session]) => {
        if (!session) return next(new Error("unauthorized"));
        socket.join(session.companyId);
        return next();
      },
      () => next(new Error("unavailable")),
    );
  });

  async function tellCompany(payload) {
    const { companyId, bookingIds } = JSON.parse(payload);
    const sockets = await io.in(companyId).fetchSockets();
    if (sockets.length === 0) return;
    const tokens = sockets.map((socket) => socket.handshake.auth.token);
    const sessions = await findSessions(services, tokens);
    sockets.forEach((socket, at) => {
      if (sessions[at]) socket.emit("look", { bookingIds });
      else socket.disconnect(true);
    });
  }

  keepRunning(app, "the change listener", async () => {
    const db = await services.pool.connect();
    db.on("notification", ({ payload }) =>
      tellCompany(payload).catch((error) => app.log.warn(error.message)),
    );
    const ended = db
      .query(`listen ${CHANNEL}`)
      .then(() => {
        // Whatever was announced while nothing listened is gone.
        io.emit("look", { bookingIds: null });
        return once(db, "end");
      })
      .finally(() => db.release(true));
    return { ended, stop: () => db.end() };
  });

  app.addHook("preClose", async () => {
    io.engine.close();
  });
}
