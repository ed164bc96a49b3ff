import specimenPhotos from '../fakes/specimenPhotos.json';

function decodeDataUri(dataUri: string) {
  return Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
}

export const SPECIMEN_JPEGS = {
  id_photo: decodeDataUri(specimenPhotos.idCard.uri),
  selfie: decodeDataUri(specimenPhotos.portrait.uri),
  enquiry: decodeDataUri(specimenPhotos.idCard.uri),
};
