import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { MIN_PASSWORD_LENGTH } from '../../domain/auth/schemas';
import type { PasswordResetLink } from '../mail/types';

/** The emulator's link has no form: it takes the password as a parameter. */
async function resetPassword(oobLink: string, newPassword: string) {
  const url = new URL(oobLink);
  url.searchParams.set('newPassword', newPassword);
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`Password reset failed: body=${await response.text()}`);
  }
}

interface PasswordResetFormProps {
  link: PasswordResetLink;
  onReset(): void;
}

export function PasswordResetForm({ link, onReset }: PasswordResetFormProps) {
  const [newPassword, setNewPassword] = useState('');
  const reset = useMutation({
    mutationFn: () => resetPassword(link.oobLink, newPassword),
    onSuccess: onReset,
  });

  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        reset.mutate();
      }}
    >
      <strong>Reset the password of {link.email}</strong>
      <div className="row">
        <input
          required
          type="password"
          autoComplete="new-password"
          aria-label="New password"
          placeholder="New password"
          minLength={MIN_PASSWORD_LENGTH}
          value={newPassword}
          onChange={event => setNewPassword(event.target.value)}
          style={{ flex: 1 }}
        />
        <button
          className="primary"
          disabled={reset.isPending || reset.isSuccess}
        >
          Set password
        </button>
      </div>
      {reset.error && <p className="error">{reset.error.message}</p>}
    </form>
  );
}
