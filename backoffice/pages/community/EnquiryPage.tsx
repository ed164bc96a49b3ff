import type { WithCustomer } from '../../../domain/staff/types';
import type { Enquiry } from '../../../domain/support/types';
import { Card } from '../../components/Card';
import { DetailPage } from '../../components/DetailPage';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { FactList } from '../../components/FactList';
import { SplitLayout } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { CustomerLink, Timestamp } from '../../components/TextValues';
import { COMMON_ERROR_MESSAGES } from '../../errors/commonErrorMessages';
import { useIsOwnAccount } from '../../hooks/useSignedInStaff';
import { useStaffAction } from '../../hooks/useStaffAction';
import { useStaffQuery } from '../../hooks/useStaffQuery';
import styles from './Enquiry.module.css';
import { CATEGORY_LABELS, ENQUIRY_STATE_CHIPS } from './enquiryLabels';
import { EnquiryScreenshot } from './EnquiryScreenshot';
import { ReplyForm } from './ReplyForm';

const PARENT = { label: 'Enquiries', path: '/enquiries' };

function CloseEnquiryButton({ enquiry }: { enquiry: Enquiry }) {
  const closure = useStaffAction('closeEnquiry', 'Enquiry closed');
  return (
    <DialogButton label="Close enquiry">
      {closeDialog => (
        <ConfirmDialog
          title={
            enquiry.reply ? 'Close this enquiry?' : 'Close without a reply?'
          }
          description="The customer sees it as closed, and can send a new one."
          submitLabel="Close enquiry"
          onSubmit={() => closure.mutateAsync({ enquiryId: enquiry.id })}
          onClose={closeDialog}
        />
      )}
    </DialogButton>
  );
}

function LoadedEnquiry({ enquiry }: { enquiry: WithCustomer<Enquiry> }) {
  const isOwnAccount = useIsOwnAccount(enquiry.userId);
  const aside = (
    <>
      <Card title="Details">
        <FactList
          facts={{
            Customer: <CustomerLink customer={enquiry.customer} />,
            Category: CATEGORY_LABELS[enquiry.category],
            'Received (KST)': <Timestamp time={enquiry.createdAt} showsAge />,
            'Answered (KST)': enquiry.repliedAt && (
              <Timestamp time={enquiry.repliedAt} />
            ),
          }}
        />
      </Card>
      {enquiry.attachmentRef && <EnquiryScreenshot enquiryId={enquiry.id} />}
    </>
  );

  return (
    <Page
      title={enquiry.subject}
      parent={PARENT}
      status={<StatusChip {...ENQUIRY_STATE_CHIPS[enquiry.state]} />}
      actions={
        enquiry.state !== 'closed' &&
        !isOwnAccount && <CloseEnquiryButton enquiry={enquiry} />
      }
    >
      <SplitLayout aside={aside}>
        <Card title="Message">
          <p className={styles.message}>{enquiry.body}</p>
        </Card>
        {enquiry.reply && (
          <Card title="Our reply">
            <p className={styles.message}>{enquiry.reply}</p>
          </Card>
        )}
        {isOwnAccount ? (
          <Notice tone="neutral">{COMMON_ERROR_MESSAGES.own_account}</Notice>
        ) : (
          <ReplyForm enquiry={enquiry} />
        )}
      </SplitLayout>
    </Page>
  );
}

export function EnquiryPage({ id }: { id: string }) {
  const enquiry = useStaffQuery('getEnquiry', { enquiryId: id });
  return (
    <DetailPage query={enquiry} fallbackTitle="Enquiry" parent={PARENT}>
      {loadedEnquiry => <LoadedEnquiry enquiry={loadedEnquiry} />}
    </DetailPage>
  );
}
