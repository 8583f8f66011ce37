import { useServices } from "./useServices.js";
import { useView } from "./useView.js";

/** Where sign-in stands, and what can be done about it. */
export function useSession() {
  const { phone } = useServices();
  const { start, signIn, submitCode, requestReset, signOut } = phone;
  return { ...useView(phone.state), start, signIn, submitCode, requestReset, signOut };
}
