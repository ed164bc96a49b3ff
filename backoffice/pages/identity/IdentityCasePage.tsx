import { describeRejection } from '../../../domain/kyc/describeRejection';
import { formatPhoneNumber } from '../../../domain/kyc/formatPhoneNumber';
import type { KycCase } from '../../../domain/kyc/types';
import { Card } from '../../components/Card';
import { DetailPage } from '../../components/DetailPage';
import { FactList } from '../../components/FactList';
import { SplitLayout } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { CopyableText, CustomerLink } from '../../components/TextValues';
import { COMMON_ERROR_MESSAGES } from '../../errors/commonErrorMessages';
import { formatKstDate, formatKstDateTime } from '../../formatTime';
import { useIsOwnAccount } from '../../hooks/useSignedInStaff';
import { useStaffQuery } from '../../hooks/useStaffQuery';
import { IdentityDecisionButtons } from './IdentityDecisionButtons';
import { IdentityPhotos } from './IdentityPhotos';
import { ReviewChecklist } from './ReviewChecklist';
import { REVIEW_STATE_CHIPS } from './reviewStates';
import { SubmissionTable } from './SubmissionTable';

const PARENT_PAGE = { label: 'Identity checks', path: '/identity' };

function SubmittedDetails({ submission, user }: KycCase) {
  return (
    <>
      <Card title="Submitted details">
        <FactList
          facts={{
            'Legal name': submission.legalName,
            'Date of birth': submission.birthDate,
            Phone: formatPhoneNumber(submission.phone),
            Bank: submission.bankName,
            'Account number': (
              <CopyableText
                label="account number"
                text={submission.bankAccountNo}
              />
            ),
          }}
        />
      </Card>
      <Card title="Account">
        <FactList
          facts={{
            Customer: <CustomerLink customer={user} />,
            'Signed up': formatKstDate(user.createdAt),
            Decided:
              submission.decidedAt && formatKstDateTime(submission.decidedAt),
          }}
        />
      </Card>
    </>
  );
}

function IdentityCase(kycCase: KycCase) {
  const { submission, otherSubmissions, isBankAccountInUse } = kycCase;
  const isOwnAccount = useIsOwnAccount(submission.userId);
  const isPending = submission.state === 'pending';
  const rejection = describeRejection(submission);

  return (
    <Page
      title={submission.legalName}
      parent={PARENT_PAGE}
      status={<StatusChip {...REVIEW_STATE_CHIPS[submission.state]} />}
      description={`Submitted ${formatKstDateTime(submission.submittedAt)} KST`}
      actions={
        isPending && !isOwnAccount && <IdentityDecisionButtons {...kycCase} />
      }
    >
      {isPending && isOwnAccount && (
        <Notice tone="info">{COMMON_ERROR_MESSAGES.own_account}</Notice>
      )}
      {isPending && isBankAccountInUse && (
        <Notice tone="warning">
          {COMMON_ERROR_MESSAGES.bank_account_in_use}
        </Notice>
      )}
      {rejection && <Notice tone="error">{rejection}</Notice>}
      <SplitLayout aside={<SubmittedDetails {...kycCase} />}>
        <IdentityPhotos submissionId={submission.id} />
        {isPending && <ReviewChecklist />}
        {otherSubmissions.length > 0 && (
          <Card title="Other submissions">
            <SubmissionTable submissions={otherSubmissions} />
          </Card>
        )}
      </SplitLayout>
    </Page>
  );
}

export function IdentityCasePage({ id }: { id: string }) {
  const query = useStaffQuery('getKycCase', { submissionId: id });
  return (
    <DetailPage query={query} fallbackTitle="Submission" parent={PARENT_PAGE}>
      {kycCase => <IdentityCase {...kycCase} />}
    </DetailPage>
  );
}
