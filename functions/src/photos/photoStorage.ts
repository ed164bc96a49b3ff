export interface PhotoStorage {
  bucketName: string;
}
