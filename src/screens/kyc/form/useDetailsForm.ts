import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { hasMinimumAge } from '../../../../domain/kyc/minimumAge';
import {
  identityDetailsSchema,
  type IdentityDetails,
} from '../../../../domain/kyc/schemas';
import { useServices } from '../../../hooks/useServices';

export function useDetailsForm(previous: IdentityDetails | undefined) {
  const { clock } = useServices();
  const schema = identityDetailsSchema.extend({
    birthDate: identityDetailsSchema.shape.birthDate.refine(
      birthDate => hasMinimumAge(birthDate, clock.now()),
      'age_below_minimum',
    ),
  });
  return useForm<IdentityDetails>({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      legalName: previous?.legalName ?? '',
      birthDate: previous?.birthDate ?? '',
      phone: previous?.phone ?? '',
      bankCode: previous?.bankCode ?? '',
      bankAccountNo: previous?.bankAccountNo ?? '',
    },
  });
}
