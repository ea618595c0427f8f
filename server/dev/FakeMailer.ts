import type { Mail, Mailer } from '../src/adapters/mailer.ts';

export class FakeMailer implements Mailer {
    readonly sentMails: Mail[] = [];
    isFailing = false;

    constructor(private readonly onSend?: (mail: Mail) => void) {}

    async send(mail: Mail): Promise<void> {
        if (this.isFailing) {
            throw new Error('FakeMailer.isFailing is true.');
        }
        this.sentMails.push(mail);
        this.onSend?.(mail);
    }
}
