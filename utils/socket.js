import { io } from "socket.io-client";

const REFUSED_RETRY_MS = 30000;

/** Listens for the server's "look now". */
export function watchServer(baseURL, token, { onLook, onLinkChange }) {
  const { origin, pathname } = new URL(baseURL);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, "")}/socket.io`,
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: 15000,
  });
  let timer;
  socket.on("look", (message) => onLook(message.bookingIds));
  socket.on("connect", () => onLinkChange(true));
  socket.on("disconnect", () => onLinkChange(false));
  // socket.io gives up when the server turns it down, as it does while its database is away.
  socket.on("connect_error", () => {
    if (!socket.active) timer = setTimeout(() => socket.connect(), REFUSED_RETRY_MS);
  });
  return {
    /** Connects now instead of at the end of socket.io's own backoff. */
    reconnect() {
      if (!socket.connected) socket.disconnect().connect();
    },
    stop() {
      clearTimeout(timer);
      socket.off().disconnect();
    },
  };
}
