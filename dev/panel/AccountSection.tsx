import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { Linking } from 'react-native';

import { PanelButton, PanelNote, PanelSection } from './PanelControls';
import type { DevControls } from '../devControls';
import { EMULATOR_HOST } from '../emulatorHost';
import { type AuthMail, fetchAuthMails, fetchInboxMessages, type InboxMessage } from '../functions/inbox';
import { signInTestAccount, TEST_EMAILS, TEST_PASSWORD } from '../testLogins';

const POLL_INTERVAL_MS = 2000;
const VISIBLE_MAIL_COUNT = 3;
const LINK_LABELS = { PASSWORD_RESET: 'Reset the password of', VERIFY_EMAIL: 'Verify' };

export function AccountSection({ controls }: { controls: DevControls }): ReactNode {
  const { auth } = controls.services;
  const user = useSyncExternalStore(auth.subscribe, auth.getUser);
  const inbox = useInbox();

  if (inbox === null) {
    return (
      <PanelSection title="Test logins">
        <PanelNote>Waiting for the emulators…</PanelNote>
      </PanelSection>
    );
  }

  const [messages, authMails] = inbox;
  return (
    <>
      <PanelSection title="Test logins">
        {TEST_EMAILS.map((email) => (
          <PanelButton
            key={email}
            label={email}
            isActive={user?.email === email}
            onPress={() => signInTestAccount(auth, email)}
          />
        ))}
        <PanelButton label="Expire the session" onPress={auth.signOut} />
        <PanelNote>Password, also after a reset: {TEST_PASSWORD}</PanelNote>
      </PanelSection>
      <PanelSection title="Inbox">
        {messages.length === 0 && <PanelNote>Sign-in codes appear here.</PanelNote>}
        {messages.slice(0, VISIBLE_MAIL_COUNT).map(({ receivedAt, code, recipient }) => (
          <PanelNote key={`${recipient}/${receivedAt}`}>
            {code} for {recipient}
          </PanelNote>
        ))}
        {authMails.slice(0, VISIBLE_MAIL_COUNT).map(({ oobLink, requestType, email }) => (
          <PanelButton
            key={oobLink}
            label={`${LINK_LABELS[requestType]} ${email}`}
            onPress={() => openEmulatorLink(oobLink)}
          />
        ))}
      </PanelSection>
    </>
  );
}

// The Auth emulator has no reset form, and takes the new password from the link.
function openEmulatorLink(link: string): Promise<unknown> {
  const url = new URL(link);
  url.hostname = EMULATOR_HOST;
  url.searchParams.set('newPassword', TEST_PASSWORD);
  return Linking.openURL(url.href);
}

/** Returns null while the emulators do not answer. */
function useInbox(): [InboxMessage[], AuthMail[]] | null {
  const [inbox, setInbox] = useState<[InboxMessage[], AuthMail[]] | null>(null);
  useEffect(() => {
    const timer = setInterval(() => {
      Promise.all([fetchInboxMessages(EMULATOR_HOST), fetchAuthMails(EMULATOR_HOST)]).then(setInbox, () =>
        setInbox(null),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return inbox;
}
