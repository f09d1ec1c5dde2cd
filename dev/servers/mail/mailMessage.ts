export interface MailMessage {
  id: string;
  to: string[];
  from: string;
  subject: string;
  text: string;
  html: string;
  /** The http(s) addresses in `text`, in order. */
  links: string[];
  receivedAt: string;
}
