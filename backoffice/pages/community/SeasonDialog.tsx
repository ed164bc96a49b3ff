import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { seasonSchema } from '../../../domain/league/contract';
import type { SeasonDates } from '../../../domain/league/seasons';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { TextField } from '../../components/fields/TextFields';
import { Columns } from '../../components/Layout';
import { useStaffAction } from '../../hooks/useStaffAction';

interface SeasonDialogProps {
  number: number;
  dates: SeasonDates;
  hasStarted?: boolean;
  onClose(): void;
}

export function SeasonDialog({
  number,
  dates,
  hasStarted,
  onClose,
}: SeasonDialogProps) {
  const save = useStaffAction('saveLeagueSeason', 'Season saved');
  const form = useForm({
    resolver: zodResolver(seasonSchema),
    defaultValues: { number, ...dates },
  });
  return (
    <FormDialog
      title={`Season ${form.getValues('number')}`}
      description="It runs from 00:00 KST on the first day to the end of the last."
      submitLabel="Save season"
      form={form}
      onSubmit={values => save.mutateAsync(values)}
      onClose={onClose}
    >
      <Columns>
        <TextField
          control={form.control}
          name="firstDate"
          label="First day"
          type="date"
          readOnly={hasStarted}
          hint={hasStarted ? 'Fixed once the season starts.' : undefined}
        />
        <TextField
          control={form.control}
          name="lastDate"
          label="Last day"
          type="date"
        />
      </Columns>
    </FormDialog>
  );
}
