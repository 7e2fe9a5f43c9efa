import which from 'which';

const INSTALL_HINTS = {
  java: 'Java 17 or later is missing. The Firestore emulator needs it.',
  firebase: 'The Firebase CLI is missing. Install it with: npm install --global firebase-tools@14',
};

// The headless shell comes first, since it opens a page in a fraction of the full browser's time.
const CHROMIUM_PROGRAMS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Exits with one line that names the first program that the emulators lack. */
export function requireEmulatorPrograms(): void {
  for (const [program, hint] of Object.entries(INSTALL_HINTS)) {
    if (which.sync(program, { nothrow: true }) === null) exitWithMessage(hint);
  }
}

/** Returns `CHROMIUM_PATH` or the Chromium on the PATH, and exits with one line when there is none. */
export function requireChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_PROGRAMS;
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return executablePath ?? exitWithMessage('Chromium is missing. Put it on the PATH, or set CHROMIUM_PATH.');
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}
