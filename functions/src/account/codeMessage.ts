import { CODE_LIFETIME_MINUTES } from '@dayring/core/account/codeLimits';
import type { Recipient } from '@dayring/core/account/credentials';
import type { Locale } from '@dayring/core/language/locale';

const TEXTS: Record<Locale, { subject: string; instructions: string }> = {
  en: {
    subject: 'Your Dayring code',
    instructions: `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this message.`,
  },
  ru: {
    subject: 'Ваш код для Dayring',
    instructions: `Введите его в приложении в течение ${CODE_LIFETIME_MINUTES} минут. Если вы не запрашивали код, ничего делать не нужно.`,
  },
};

/** A text message leaves out the instructions: one Cyrillic SMS holds only 70 characters. */
export function createCodeMessage(
  code: string,
  channel: Recipient['channel'],
  locale: Locale,
): { subject?: string; text: string } {
  const { subject, instructions } = TEXTS[locale];
  const headline = `${subject}: ${code}`;
  return channel === 'phone'
    ? { text: headline }
    : { subject: headline, text: `${headline}\n\n${instructions}` };
}
