import { defineMessages } from '../defineMessages';

export const signIn = defineMessages({
  en: {
    emailTitle: 'Sign in or sign up',
    emailMessage: "We'll email you a 6-digit code. There is no password to remember.",
    email: 'Email',
    sendCode: 'Send code',
    consent: 'By continuing, you agree to our terms and privacy policy.',
    codeTitle: 'Check your email',
    codeMessage: 'Enter the 6-digit code we sent to',
    newCodeMessage: 'Enter the new code we just sent to',
    code: '6-digit code',
    resendCountdown: 'Send a new code in 0:{{seconds}}',
    resend: 'Send a new code',
  },
  ja: {
    emailTitle: 'ログイン・新規登録',
    emailMessage: '6桁の確認コードをメールでお送りします。\nパスワードは不要です。',
    email: 'メールアドレス',
    sendCode: '確認コードを送る',
    consent: '続けると、以下の内容に同意したものとみなします。',
    codeTitle: 'メールをご確認ください',
    codeMessage: '届いた6桁のコードを入力してください。',
    newCodeMessage: '再送信した新しいコードを入力してください。',
    code: '6桁の確認コード',
    resendCountdown: 'コードの再送信まで 0:{{seconds}}',
    resend: 'コードを再送信する',
  },
});
