import * as v from 'valibot';
import { anyTextField, fitsLength, objectMessage, storable } from '../model/fields';

const NOT_AN_EMAIL = 'E-mail must look like name@example.com';

// Any script is allowed. What is left out would let one address name other recipients in a header.
const EMAIL = /^[^\s@,;:<>()"\\]+@[^\s@,;:<>()"\\.]+(\.[^\s@,;:<>()"\\.]+)+$/;

const email = v.pipe(
  anyTextField('E-mail'),
  v.trim(),
  v.nonEmpty('E-mail is required'),
  v.maxLength(254, 'E-mail can be at most 254 characters'),
  v.regex(EMAIL, NOT_AN_EMAIL),
  v.toLowerCase(),
  v.normalize(),
);

// Keyboards differ in how they compose accents, and one password must work on all of them.
const passwordText = v.pipe(v.string('Password must be text'), v.normalize());

const newPassword = v.pipe(
  passwordText,
  v.check(
    (password) => !fitsLength(password, 7) && fitsLength(password, 200),
    'Password must have 8 to 200 characters',
  ),
);

const code = v.pipe(
  v.string('Code must be text'),
  v.transform((typed) => storable(typed).replace(/[\s-]/g, '').toUpperCase()),
  v.nonEmpty('Code is required'),
);

export const signUpSchema = v.object({ email, password: newPassword }, objectMessage);
export const signInSchema = v.object(
  { email, password: v.pipe(passwordText, v.nonEmpty('Password is required')) },
  objectMessage,
);
export const resetRequestSchema = v.object({ email }, objectMessage);
export const resetConfirmSchema = v.object({ email, code, password: newPassword }, objectMessage);
export const refreshSchema = v.object(
  { refreshToken: v.string('The refresh token must be text') },
  objectMessage,
);

export type Credentials = v.InferOutput<typeof signUpSchema>;
export type ResetConfirmation = v.InferOutput<typeof resetConfirmSchema>;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface User {
  uid: string;
  email: string;
  createdAt: string;
}

export interface SignedIn extends Tokens {
  user: User;
}
