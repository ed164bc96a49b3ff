import { zodResolver } from '@hookform/resolvers/zod';
import { Send } from 'lucide-react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { enquiryReplySchema } from '../../../domain/support/schemas';
import type { Enquiry } from '../../../domain/support/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextAreaField } from '../../components/fields/TextFields';
import { Inline, Stack } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { useStaffAction } from '../../hooks/useStaffAction';

const replyFormSchema = z.object({ reply: enquiryReplySchema });

/** Stays mounted after a colleague answers, so that a draft is not lost. */
export function ReplyForm({ enquiry }: { enquiry: Enquiry }) {
  const answer = useStaffAction('answerEnquiry', 'Reply sent');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(replyFormSchema),
    defaultValues: { reply: '' },
  });
  const hasDraft = formState.isDirty && !answer.isSuccess;
  if (enquiry.state !== 'open' && !hasDraft) {
    return null;
  }

  return (
    <Card>
      <form
        noValidate
        onSubmit={handleSubmit(({ reply }) =>
          answer.mutate({ enquiryId: enquiry.id, reply }),
        )}
      >
        <Stack>
          <TextAreaField
            control={control}
            name="reply"
            label="Reply"
            hint="Plain text, in the customer’s language. It cannot be edited once sent."
            rows={7}
          />
          <ErrorNotice error={answer.error} />
          <Inline>
            <Button
              type="submit"
              variant="primary"
              Icon={Send}
              isLoading={answer.isPending}
            >
              Send reply
            </Button>
          </Inline>
        </Stack>
      </form>
    </Card>
  );
}
