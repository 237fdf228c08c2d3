interface MessageTree {
  [key: string]: string | MessageTree;
}

/** Makes the compiler check that Japanese has exactly the keys of English. */
export function defineMessages<Messages extends MessageTree>(messages: {
  en: Messages;
  ja: NoInfer<Messages>;
}): Record<'en' | 'ja', Messages> {
  return messages;
}
