const ADDRESS =
  /^[^\s@<>(),;:"\\\x00-\x1f]+@(?:[^\s@<>(),;:"\\.\x00-\x1f]+\.)+[^\s@<>(),;:"\\.\x00-\x1f]+$/;

export const normaliseEmail = (text) => text.trim().toLowerCase();

export function isEmail(text) {
  const email = normaliseEmail(text);
  return email.length <= 254 && ADDRESS.test(email);
}
