export interface NotifierMessage {
  text: string;
}

/** Tells the user of a change while the app is open. */
export interface Notifier {
  /** Starts delivery for the signed-in user. */
  register(): Promise<void>;
  /** Gives a function that stops listening. */
  onMessage(listener: (message: NotifierMessage) => void): () => void;
}
