import { cleanText } from "@tallybay/rules";
import { invalid } from "./refusal.js";

export const NAME_LENGTH = 100;

/** Why a text can't serve as a name, a reference or an order number, or null if it can. */
export function nameProblem(name) {
  if (name === "") return "is empty";
  if (name.length > NAME_LENGTH) return `is longer than ${NAME_LENGTH} characters`;
  if (/\p{Cc}/u.test(name) || name !== cleanText(name)) return "holds unprintable characters";
  return null;
}

export function checkedName(field, text) {
  const name = text.trim();
  const problem = nameProblem(name);
  if (problem) throw invalid(`${field} ${problem}.`);
  return name;
}
