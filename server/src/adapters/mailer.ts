export interface Mail {
    to: string;
    subject: string;
    text: string;
}

export interface Mailer {
    /** Rejects when the mail was not accepted, so that the calling job is retried. */
    send(mail: Mail): Promise<void>;
}
