export interface Artefact {
  outputPath: string;
  /** Every source file that the bundler put in. */
  modulePaths: string[];
}
