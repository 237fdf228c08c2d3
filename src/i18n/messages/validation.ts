import { defineMessages } from '../defineMessages';

export const validation = defineMessages({
  en: {
    required: 'This is required.',
    invalid: 'This value is not valid.',
    tooShort: 'Enter at least {{limit}} characters.',
    tooLong: 'Enter at most {{limit}} characters.',
    belowMinimum: 'Enter {{limit}} or more.',
    aboveMaximum: 'Enter {{limit}} or less.',
    tooFewItems: 'Choose at least {{limit}}.',
    tooManyItems: 'Choose at most {{limit}}.',
  },
  ja: {
    required: '入力してください。',
    invalid: '正しい値を入力してください。',
    tooShort: '{{limit}}文字以上で入力してください。',
    tooLong: '{{limit}}文字以内で入力してください。',
    belowMinimum: '{{limit}}以上で入力してください。',
    aboveMaximum: '{{limit}}以下で入力してください。',
    tooFewItems: '{{limit}}件以上選んでください。',
    tooManyItems: '選べるのは{{limit}}件までです。',
  },
});
