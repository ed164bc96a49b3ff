import { useTranslation } from 'react-i18next';
import { findAccessRefusal } from '../../../domain/core/access';
import { Button } from '../../components/Button';
import { Notice, type LabelledAction } from '../../components/Notice';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { translateErrorCode } from '../../i18n/translateError';

/** A notice replaces the button while the account is frozen or closing. */
export function ActiveAccountButton(action: LabelledAction) {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  const refusal = user && findAccessRefusal(user, 'active');
  return refusal ? (
    <Notice message={translateErrorCode(t, refusal)} />
  ) : (
    <Button {...action} />
  );
}
