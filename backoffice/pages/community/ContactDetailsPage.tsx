import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { supportContactsSchema } from '../../../domain/support/schemas';
import type { SupportContacts } from '../../../domain/support/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextFields';
import { Columns, Inline, Stack } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { useStaffAction } from '../../hooks/useStaffAction';
import { useStaffQuery } from '../../hooks/useStaffQuery';

function ContactForm({ contacts }: { contacts?: SupportContacts }) {
  const save = useStaffAction('saveSupportContacts', 'Contact details saved');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(supportContactsSchema),
    defaultValues: {
      email: contacts?.email ?? '',
      phone: contacts?.phone ?? '',
      koreanCentreAddress: contacts?.koreanCentreAddress ?? '',
      centreAddress: contacts?.centreAddress ?? '',
    },
  });

  return (
    <form noValidate onSubmit={handleSubmit(values => save.mutate(values))}>
      <Stack>
        <Card title="Support team">
          <Columns>
            <TextField
              control={control}
              name="email"
              type="email"
              label="E-mail address"
              hint="For customers who cannot sign in."
            />
            <TextField
              control={control}
              name="phone"
              type="tel"
              label="Phone number (optional)"
            />
          </Columns>
        </Card>
        <Card title="Offline centre">
          <Columns>
            <TextField
              control={control}
              name="koreanCentreAddress"
              label="Address in Korean (optional)"
            />
            <TextField
              control={control}
              name="centreAddress"
              label="Address in English (optional)"
            />
          </Columns>
        </Card>
        <ErrorNotice error={save.error} />
        <Inline>
          <Button type="submit" variant="primary" isLoading={save.isPending}>
            Save
          </Button>
        </Inline>
      </Stack>
    </form>
  );
}

export function ContactDetailsPage() {
  const details = useStaffQuery('getSupportDetails', {});
  return (
    <Page
      title="Contact details"
      description="Shown to everyone on the app’s Support screen. A blank field is left out."
    >
      <QueryContent query={details}>
        {({ contacts }) => <ContactForm contacts={contacts} />}
      </QueryContent>
    </Page>
  );
}
