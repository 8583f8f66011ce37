import { isEmail } from "@tallybay/rules";
import Field from "../../components/Field.js";

export const emailError = (email) => (isEmail(email) ? null : "Enter a valid e-mail address");

export default function EmailField(props) {
  return (
    <Field
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      placeholder="name@company.com"
      {...props}
    />
  );
}
