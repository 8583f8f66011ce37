import { createContext } from "react";

/** What the Receive screen shares with its tabs, which the navigator renders. */
export const ReceiveContext = createContext(null);
