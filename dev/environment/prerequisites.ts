import which from 'which';

const PROGRAM_DESCRIPTIONS = {
  java: 'Java 17 or later, which the Firestore emulator needs',
  firebase: 'the Firebase CLI',
  chromium: 'Chromium, which the browser tests need',
};

/** Returns the program's path, or exits with one line that names it. */
export function requireProgram(
  name: keyof typeof PROGRAM_DESCRIPTIONS,
): string {
  const path = which.sync(name, { nothrow: true });
  if (!path) {
    console.error(
      `"${name}" is not on PATH: install ${PROGRAM_DESCRIPTIONS[name]}.`,
    );
    process.exit(1);
  }
  return path;
}
