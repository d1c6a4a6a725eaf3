export const SAMPLE_PASSKEY = '2580';
export const INCORRECT_PASSKEY = '1111';
