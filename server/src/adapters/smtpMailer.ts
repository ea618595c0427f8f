import { createTransport } from 'nodemailer';
import type { Mail, Mailer } from './mailer.ts';

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
    const transport = createTransport(smtpUrl);
    return {
        async send({ to, subject, text }: Mail): Promise<void> {
            await transport.sendMail({
                from: fromAddress,
                to: { name: '', address: to },
                subject,
                text,
            });
        },
    };
}
