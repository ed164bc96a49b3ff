import { parseFirebaseOptions } from './parseFirebaseOptions';

it('returns complete options unchanged', () => {
  const options = { projectId: 'example-project', apiKey: 'example-key' };

  expect(parseFirebaseOptions(options)).toEqual(options);
});

it('names every empty option', () => {
  expect(() => parseFirebaseOptions({ projectId: '', apiKey: ' ' })).toThrow(
    'firebase.client.json has no value for: projectId, apiKey',
  );
});

it('names an absent option', () => {
  expect(() => parseFirebaseOptions({ projectId: 'example-project' })).toThrow(
    'firebase.client.json has no value for: apiKey',
  );
});
