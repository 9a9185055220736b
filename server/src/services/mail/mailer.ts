export interface Mailer {
  /** Rejects unless the mail server has taken the message. */
  sendSignInCode(address: string, code: string, validMinutes: number): Promise<void>;
}

/** Stands in for mail when there is no SMTP server, which production never allows. */
export const terminalMailer: Mailer = {
  async sendSignInCode(address, code) {
    console.log(`Sign-in code for ${address}: ${code}`);
  },
};
