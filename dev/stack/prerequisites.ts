import which from 'which';

const PROGRAMS = {
  firebase:
    'The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools@14',
  java: 'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
};

export function assertPrerequisites(): void {
  for (const [program, message] of Object.entries(PROGRAMS)) {
    if (which.sync(program, { nothrow: true }) === null) {
      throw new Error(message);
    }
  }
}
