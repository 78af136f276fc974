import { Refusal, type ResetConfirmation, type SignedIn } from '@bonsai/domain';
import type { Api } from './api';

/**
 * Sets a new password and signs in with it. A code works once, so when it is refused an earlier try
 * whose answer was lost may have used it. The new password itself tells whether that happened.
 */
export async function resetPassword(api: Api, confirmation: ResetConfirmation): Promise<SignedIn> {
  const { email, password } = confirmation;
  try {
    await api.confirmReset(confirmation);
  } catch (error) {
    if (!(error instanceof Refusal && error.field === 'code')) throw error;
    return api.signIn({ email, password }).catch((failure: unknown) => {
      throw failure instanceof Refusal ? error : failure;
    });
  }
  return api.signIn({ email, password }).catch((cause: Error) => {
    throw new Error(`Your password is changed, but signing in failed. ${cause.message}`, { cause });
  });
}
