import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { calendarDateSchema } from '../../../domain/core/schemas';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { TextField } from '../../components/fields/TextFields';
import { useStaffAction } from '../../hooks/useStaffAction';

const holidayFormSchema = z.object({ date: calendarDateSchema });

export function AddHolidayDialog({ onClose }: { onClose(): void }) {
  const addition = useStaffAction('setHoliday', 'Holiday added');
  const form = useForm({
    resolver: zodResolver(holidayFormSchema),
    defaultValues: { date: '' },
  });
  return (
    <FormDialog
      title="Add a holiday"
      description="The app shows support and the offline centre as closed on that day."
      submitLabel="Add holiday"
      form={form}
      onSubmit={({ date }) => addition.mutateAsync({ date, isHoliday: true })}
      onClose={onClose}
    >
      <TextField control={form.control} name="date" label="Date" type="date" />
    </FormDialog>
  );
}
