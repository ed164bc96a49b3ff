import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from '../../support/phoneActions';
import { setUpEmulatorExchange } from '../../support/setUpEmulatorExchange';
import {
  completeAllSteps,
  completeDetailsStep,
  openIdentityForm,
  pickBirthDate,
} from './identityFormActions';

const exchange = setUpEmulatorExchange();

describe('details', () => {
  it('shows the error of each field and keeps what was typed', async () => {
    await openIdentityForm(exchange);
    await pickBirthDate('2020-01-01');
    await typeText('Mobile number', '02-123-4567');

    await pressControl('Continue');

    expect(await screen.findByText('Choose your bank.')).toBeOnTheScreen();
    expect(screen.getByText(/must be 19 or older/)).toBeOnTheScreen();
    expect(screen.getByText(/Korean mobile number/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('02-123-4567')).toBeOnTheScreen();
  });

  it('are still there after going back a step', async () => {
    await openIdentityForm(exchange);
    await completeDetailsStep();

    await pressControl('Back');

    expect(
      await screen.findByDisplayValue('Sample Applicant'),
    ).toBeOnTheScreen();
  });

  it('are not discarded without a question', async () => {
    await openIdentityForm(exchange);
    await typeText('Legal name', 'Sample Applicant');

    await pressControl('Back');

    expect(
      await screen.findByText('Leave without finishing?'),
    ).toBeOnTheScreen();
  });
});

describe('a photo', () => {
  it.each([
    { cameraState: { permission: 'denied' }, expectedNotice: /access is off/ },
    { cameraState: { isAvailable: false }, expectedNotice: /isn’t available/ },
  ])(
    'comes from the gallery when the camera has $cameraState',
    async ({ cameraState, expectedNotice }) => {
      const app = await openIdentityForm(exchange);
      await completeDetailsStep();
      Object.assign(app.device.camera, cameraState);

      await pressControl('Take photo');

      expect(await screen.findByLabelText('ID photo')).toBeOnTheScreen();
      expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    },
  );

  it('that cannot be decoded is reported', async () => {
    const app = await openIdentityForm(exchange);
    await completeDetailsStep();
    app.device.gallery.result = {
      status: 'picked',
      image: { uri: 'file:///corrupt.jpg' },
    };

    await pressControl('Choose from gallery');

    expect(
      await screen.findByText(/couldn’t open that photo/),
    ).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  it('stores the normalised details and shows the pending state', async () => {
    await openIdentityForm(exchange);
    await completeAllSteps();

    await pressControl('Submit for review');

    expect(
      await screen.findByText('We’re checking your identity'),
    ).toBeOnTheScreen();
    expect(await exchange.readDocuments('kycSubmissions')).toMatchObject([
      { phone: '01012345678', bankCode: '090', bankAccountNo: '3333000001234' },
    ]);
  });

  it('continues with the same photo record after a failed upload', async () => {
    const app = await openIdentityForm(exchange);
    await completeAllSteps();
    app.device.fileUploader.nextFailures.push({ status: 'networkError' });
    await pressControl('Submit for review');
    await screen.findByText(/A photo didn’t upload/);

    await pressControl('Try again');

    await screen.findByText('We’re checking your identity');
    expect(await exchange.readDocuments('photos')).toHaveLength(2);
  });

  it('succeeds on retry when the response to an upload was lost', async () => {
    const { fileUploader } = (await openIdentityForm(exchange)).device;
    await completeAllSteps();
    const { uploadFile } = fileUploader;
    jest
      .spyOn(fileUploader, 'uploadFile')
      .mockImplementationOnce(async request => {
        await uploadFile(request);
        return { status: 'timedOut' };
      });
    await pressControl('Submit for review');

    await pressControl('Try again');

    expect(
      await screen.findByText('We’re checking your identity'),
    ).toBeOnTheScreen();
  });

  it('returns to the account number if another user has verified it', async () => {
    await exchange.createUser({
      bankAccount: { bankCode: '090', accountNumber: '3333000001234' },
    });
    await openIdentityForm(exchange);
    await completeAllSteps();

    await pressControl('Submit for review');

    expect(
      await screen.findByDisplayValue('3333-00-0001234'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/linked to another Naru account/),
    ).toBeOnTheScreen();
  });
});
